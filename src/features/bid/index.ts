import { lazy } from 'react';

export const BidScreen = lazy(() => import('./screens/BidScreen'));
export { WarningCount } from './components/WarningCount';
