import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { Routes } from '../../shared/ui/routes';

const tabs = {
  path: 'projects/:projectId',
  screens: { Sheets: 'sheets', Takeoff: 'takeoff', Bid: 'bid' },
};

const config: LinkingOptions<Routes>['config'] = {
  screens: {
    Start: '',
    Project: tabs,
    Viewer: 'projects/:projectId/sheets/:sheetId',
    Revision: 'projects/:projectId/sheets/:sheetId/revision',
    Details: 'projects/:projectId/details',
    Item: 'projects/:projectId/items/:itemId',
    Kits: 'projects/:projectId/kits',
    Field: 'projects/:projectId/field',
    Budget: 'projects/:projectId/budget',
    Proposal: 'projects/:projectId/proposal',
    Settings: 'settings',
    Company: 'settings/company',
    About: 'settings/about',
    PriceBook: 'prices',
    PriceImport: 'prices/import',
  },
};

/**
 * Desktop addresses, such as `/tallyrod/?/projects/…/bid`. The screen rides in the query, so that a
 * reload works from any folder of any static server, with no rewrite rule.
 */
export function addressesUnder(basePath: string): LinkingOptions<Routes> {
  return {
    prefixes: [basePath],
    config,
    getPathFromState(state, options) {
      const path = getPathFromState(state, options);
      return path === '/' ? basePath : `${basePath}?${path}`;
    },
    getStateFromPath(address, options) {
      const screen = getStateFromPath(
        /\?(\/.*)/.exec(address)?.[1] ?? '/',
        options,
      )?.routes.at(-1);
      if (!screen || screen.name === 'Start') {
        return { routes: [{ name: 'Start' }] };
      }
      // After a reload, Back still leads through the project to Start.
      const { projectId } = (screen.params ?? {}) as { projectId?: string };
      const tab =
        screen.name === 'Proposal'
          ? 'Bid'
          : ['Viewer', 'Revision'].includes(screen.name)
            ? 'Sheets'
            : 'Takeoff';
      const project = {
        name: 'Project',
        params: { projectId },
        state: { routes: [{ name: tab }] },
      };
      // The route's own `path` would be written back to the address bar without the base.
      const routes = [
        { name: 'Start' },
        ...(projectId && screen.name !== 'Project' ? [project] : []),
        { ...screen, path: undefined },
      ];
      return { index: routes.length - 1, routes };
    },
  };
}
