import { onDemand } from '../../shared/ui/onDemand';

export const BidScreen = onDemand(() => import('./screens/BidScreen'));
export { WarningCount } from './components/WarningCount';
