import { onDemand } from '../../shared/ui/onDemand';

export const TakeoffScreen = onDemand(() => import('./screens/TakeoffScreen'));
export const ItemScreen = onDemand(() => import('./screens/ItemScreen'));
