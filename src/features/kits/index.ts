import { onDemand } from '../../shared/ui/onDemand';

export type { KitOrder } from './domain/addBuiltInKit';

export const KitsScreen = onDemand(() => import('./screens/KitsScreen'));
export const SaveKitDialog = onDemand(
  () => import('./components/SaveKitForm'),
  null,
);

/** The bundled kits are large, so they load only when wanted. */
export const loadBuiltInKits = () => import('./domain/addBuiltInKit');
