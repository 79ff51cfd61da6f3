import { lazy } from 'react';

export const ProposalScreen = lazy(() => import('./screens/ProposalScreen'));
export { PRINTER, type Printer } from './application/Printer';
