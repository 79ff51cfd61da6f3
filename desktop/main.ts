import { openDatabase } from './database';

// The database opens in its worker while the screens' code is still loading.
openDatabase();

Promise.all([import('./startInBrowser'), import('./ports')]).then(
  ([{ startInBrowser }, { openBrowserPorts }]) =>
    startInBrowser(openBrowserPorts),
);
