import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import type { AppPorts } from '../src/app/bootstrap/AppPorts';
import { holdLock } from '../src/shared/infrastructure/workers/browser/holdLock';
import { DropHint } from './DropHint';
import { KeepData } from './KeepData';
import './page.css';
import { Unavailable } from './Unavailable';

const ONE_WINDOW = 'window';

/** Runs the app in this window, once no other has it open. `extras` stand beside the screens. */
export async function startInBrowser(
  openPorts: () => Promise<AppPorts>,
  extras?: ReactNode,
): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (!window.isSecureContext) {
    return root.render(<Unavailable reason="insecure" />);
  }
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === ONE_WINDOW)) {
    root.render(<Unavailable reason="elsewhere" />);
  }
  await holdLock(ONE_WINDOW);
  root.render(
    <App openPorts={openPorts} basePath={location.pathname}>
      <KeepData />
      <DropHint />
      {extras}
    </App>,
  );
}
