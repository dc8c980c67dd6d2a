import { useMutation } from '@tanstack/react-query';

import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { useServices } from '@/hooks/useServices';

import { usePendingPurchaseStore } from './usePendingPurchaseStore';
import { useSubmitReceipt } from './useSubmitReceipt';

/** Resends a receipt that did not reach the server, at launch, on foreground and on reconnect. */
export function useReceiptRecovery() {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();
  const { mutate: resendReceipt } = useMutation({
    mutationFn: async () => {
      const purchase = await billing.getStatus();
      if (purchase) await submitReceipt(purchase.receipt);
    },
  });

  useOnlineEffect(() => {
    if (usePendingPurchaseStore.getState().isPending) resendReceipt();
  });
}
