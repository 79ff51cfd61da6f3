import { onDemand } from '../../shared/ui/onDemand';

export const ViewerScreen = onDemand(() => import('./screens/ViewerScreen'));
