import { Button, ErrorNotice } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

/** The submit button of the profile form, under the error of the last failed `mutation`. */
export function SubmitFooter({ title, mutation, onPress }) {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorNotice error={mutation.error} onRetry={onPress} />
      <Button
        size="large"
        title={title}
        loading={mutation.isPending}
        disabled={isOffline}
        onPress={onPress}
      />
    </>
  );
}
