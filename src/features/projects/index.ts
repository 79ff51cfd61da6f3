import { onDemand } from '../../shared/ui/onDemand';

export { ArrivingFiles } from './components/ArrivingFiles';
export { StartScreen } from './screens/StartScreen';
export const DetailsScreen = onDemand(() => import('./screens/DetailsScreen'));
