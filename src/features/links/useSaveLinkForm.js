import { useDiscardGuard, useGoBack, useToast } from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';

import { useLibraryMutation } from './data/useLibraryMutation';
import { useCollapsedGroupsStore } from './groups/useCollapsedGroupsStore';

/**
 * Saves the form of a sheet route and closes the route. A failure leaves it open with its input. At
 * the free limit the paywall opens, and a purchase repeats the save.
 */
export function useSaveLinkForm(isDirty) {
  const goBack = useGoBack();
  const showToast = useToast();
  const mutation = useLibraryMutation();
  const { openPaywallForError } = usePaywall();
  const { allowLeave } = useDiscardGuard(isDirty);
  const setCollapsed = useCollapsedGroupsStore((state) => state.setCollapsed);

  function saveForm(options) {
    mutation.mutate(options.change, {
      onSuccess() {
        setCollapsed([options.groupId], false);
        showToast({ message: options.successMessage });
        allowLeave();
        goBack();
      },
      onError: (error) => openPaywallForError(error, () => saveForm(options)),
    });
  }

  return { mutation, saveForm };
}
