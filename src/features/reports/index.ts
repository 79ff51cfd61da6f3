import { lazy } from 'react';

export const ProposalScreen = lazy(() => import('./screens/ProposalScreen'));
export { PRINTER } from './application/Printer';
export { ExportMenu } from './components/ExportMenu';
export { ExportProgress } from './components/ExportProgress';
export { useExport } from './hooks/useExport';
