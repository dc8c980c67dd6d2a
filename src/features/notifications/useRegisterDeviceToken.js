import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';

/** Returns a mutation that binds the device's push token, if it has one, to the session. */
export function useRegisterDeviceToken() {
  const api = useApi();
  const { push } = useServices();

  return useMutation({
    async mutationFn() {
      const token = await push.getToken();
      if (token !== null) await api.PUT('/me/device-token', { body: { token } });
    },
  });
}
