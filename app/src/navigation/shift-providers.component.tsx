import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { selectOffline } from '../core/health.slice';
import type { Shift } from '../core/shift';
import { ShiftContext } from '../shared/hooks';

// Left to itself, React Query would hold a charge back while offline and send it later.
const AT_ONCE_OR_NOT_AT_ALL = { networkMode: 'always', retry: false } as const;

export function ShiftProviders({
  shift,
  children,
}: {
  shift: Shift;
  children: ReactNode;
}): ReactNode {
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { ...AT_ONCE_OR_NOT_AT_ALL, refetchOnWindowFocus: false },
          mutations: { ...AT_ONCE_OR_NOT_AT_ALL, gcTime: 0 },
        },
      }),
  );

  useEffect(() => {
    const refetch = (): void =>
      void queries.refetchQueries(
        { type: 'active', stale: true },
        { cancelRefetch: false },
      );
    shift.onEnd(
      shift.devices.presence.onChange(inFront => inFront && refetch()),
    );
    shift.watch(selectOffline, offline => offline || refetch());
    return () => queries.clear();
  }, [queries, shift]);

  return (
    <ShiftContext value={shift}>
      <Provider store={shift.store}>
        <QueryClientProvider client={queries}>{children}</QueryClientProvider>
      </Provider>
    </ShiftContext>
  );
}
