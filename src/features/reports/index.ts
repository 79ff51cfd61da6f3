import { onDemand } from '../../shared/ui/onDemand';

export const ProposalScreen = onDemand(
  () => import('./screens/ProposalScreen'),
);
export { PRINTER } from './application/Printer';
export { ExportMenu } from './components/ExportMenu';
export { ExportProgress } from './components/ExportProgress';
export { useExport } from './hooks/useExport';
