import { lazy } from 'react';

export const SettingsScreen = lazy(() => import('./screens/SettingsScreen'));
export const CompanyScreen = lazy(() => import('./screens/CompanyScreen'));
export const AboutScreen = lazy(() => import('./screens/AboutScreen'));
