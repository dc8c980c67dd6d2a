import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use } from 'react';

/** @type {React.Context<ReturnType<typeof import('./createRuntime').createRuntime>>} */
const RuntimeContext = createContext(null);

export function RuntimeProvider({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime() {
  return use(RuntimeContext);
}
