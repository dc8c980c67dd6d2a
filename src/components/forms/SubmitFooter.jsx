import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from '../controls/Button';
import { ErrorNotice } from '../states/ErrorState';

// Any other code is a refusal, which the same request would get again.
const TRANSIENT_ERROR_CODES = [
  'offline',
  'timeout',
  'network_error',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

/** A form's submit button, disabled while offline, under the error of the failed `mutation`. */
export function SubmitFooter({ mutation, disabled = false, onPress, ...buttonProps }) {
  const isDisabled = useIsOffline() || disabled;
  const canRetry = !isDisabled && TRANSIENT_ERROR_CODES.includes(mutation.error?.code);

  return (
    <>
      <ErrorNotice error={mutation.error} onRetry={canRetry ? onPress : undefined} />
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
