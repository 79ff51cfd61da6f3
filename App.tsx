import './global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppPorts } from './src/app/bootstrap/AppPorts';
import { Screens } from './src/app/navigation/Screens';
import { CrashGuard } from './src/app/providers/CrashGuard';
import { StartUpGate } from './src/app/providers/StartUpGate';
import { UnsavedBanner } from './src/app/providers/UnsavedBanner';
import { NoticeLayer } from './src/shared/ui/kit';
import { Themed } from './src/shared/ui/theme';

interface Props extends PropsWithChildren {
  /** Builds the entry's adapters. It is called again if the user retries a failed start. */
  openPorts(): Promise<AppPorts>;
  /** On desktop, the path that the app is served from. It turns on addresses for the screens. */
  basePath?: string;
}

// Everything is on the device, so being offline must never pause a query.
const newCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** An entry's `children` stand beside the screens, with the same services. */
export default function App({ openPorts, basePath, children }: Props) {
  const [cache] = useState(newCache);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={cache}>
        <Themed>
          <StatusBar
            barStyle={
              useColorScheme() === 'dark' ? 'light-content' : 'dark-content'
            }
          />
          <StartUpGate openPorts={openPorts}>
            <CrashGuard>
              <Screens basePath={basePath} />
            </CrashGuard>
            <UnsavedBanner />
            {children}
            <NoticeLayer isRoot />
          </StartUpGate>
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
