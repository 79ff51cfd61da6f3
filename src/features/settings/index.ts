import { onDemand } from '../../shared/ui/onDemand';

export const SettingsScreen = onDemand(
  () => import('./screens/SettingsScreen'),
);
export const CompanyScreen = onDemand(() => import('./screens/CompanyScreen'));
export const AboutScreen = onDemand(() => import('./screens/AboutScreen'));
