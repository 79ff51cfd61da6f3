import { lazy } from 'react';

export { SaveKitDialog } from './components/SaveKitDialog';
export type { KitOrder } from './domain/addBuiltInKit';

export const KitsScreen = lazy(() => import('./screens/KitsScreen'));

/** The bundled kits are large, so they load only when wanted. */
export const loadBuiltInKits = () => import('./domain/addBuiltInKit');
