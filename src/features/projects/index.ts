import { lazy } from 'react';

export { ArrivingFiles } from './components/ArrivingFiles';
export { StartScreen } from './screens/StartScreen';
export const DetailsScreen = lazy(() => import('./screens/DetailsScreen'));
