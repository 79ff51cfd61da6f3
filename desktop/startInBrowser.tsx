import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import type { AppPorts } from '../src/app/bootstrap/AppPorts';
import { awaitTurn } from './database';
import { DropHint } from './DropHint';
import { KeepData } from './KeepData';
import './page.css';
import { showTooltips } from './tooltips';
import { Unavailable } from './Unavailable';

/** After a reload, the last page takes a moment to let go. */
const GRACE_MS = 400;

/** Runs the app in this window, once no other has it open. `extras` stand beside the screens. */
export async function startInBrowser(
  openPorts: () => Promise<AppPorts>,
  extras?: ReactNode,
): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (!window.isSecureContext) {
    return root.render(<Unavailable reason="insecure" />);
  }
  const notice = setTimeout(
    () => root.render(<Unavailable reason="elsewhere" />),
    GRACE_MS,
  );
  await awaitTurn();
  clearTimeout(notice);
  showTooltips();
  root.render(
    <App openPorts={openPorts} basePath={location.pathname}>
      <KeepData />
      <DropHint />
      {extras}
    </App>,
  );
}
