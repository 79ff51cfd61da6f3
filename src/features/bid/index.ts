import { lazy } from 'react';

export const BidScreen = lazy(() => import('./screens/BidScreen'));
export const WarningCount = () => null;
