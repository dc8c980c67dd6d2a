import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from '../controls/Button';
import { ErrorNotice } from '../states/ErrorState';

/** A form's submit button, disabled while offline, under the error of the failed `mutation`. */
export function SubmitFooter({ mutation, disabled = false, onPress, ...buttonProps }) {
  const isDisabled = useIsOffline() || disabled;
  return (
    <>
      <ErrorNotice error={mutation.error} onRetry={isDisabled ? undefined : onPress} />
      <Button
        size="large"
        loading={mutation.isPending}
        disabled={isDisabled}
        onPress={onPress}
        {...buttonProps}
      />
    </>
  );
}
