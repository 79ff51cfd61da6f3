import { openBrowserPorts } from '../desktop/ports';
import { startInBrowser } from '../desktop/startInBrowser';
import { DevTools } from './DevTools';
import { withTroubles } from './troubles';

startInBrowser(
  async () => withTroubles(await openBrowserPorts()),
  <DevTools />,
);
