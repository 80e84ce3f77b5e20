import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import type { AppRuntime } from './createAppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
