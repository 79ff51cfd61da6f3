import { openBrowserPorts } from './ports';
import { startInBrowser } from './startInBrowser';

startInBrowser(openBrowserPorts);
