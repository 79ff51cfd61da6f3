import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ServicesContext } from '../../shared/ui/hooks/useServices';
import { Failed, Page } from '../../shared/ui/kit';
import type { AppPorts } from '../bootstrap/AppPorts';
import { startUp } from '../bootstrap/startUp';

/** Holds the screens back until storage is open, so that nothing is ever written over data that failed to load. */
export function StartUpGate({
  openPorts,
  children,
}: PropsWithChildren<{ openPorts(): Promise<AppPorts> }>) {
  const {
    data: services,
    error,
    refetch,
  } = useQuery({
    queryKey: ['startUp'],
    queryFn: async () => startUp(await openPorts()),
    staleTime: 'static',
  });
  if (!services) {
    return (
      <Page>
        {error && (
          <Failed
            title="Tallyrod couldn't open its data"
            error={error}
            onRetry={() => refetch()}
          />
        )}
      </Page>
    );
  }
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
