import { onDemand } from '../../shared/ui/onDemand';

export const ViewerScreen = onDemand(() => import('./screens/ViewerScreen'));
export { KEPT_DRAFTS } from './application/KeptDrafts';
