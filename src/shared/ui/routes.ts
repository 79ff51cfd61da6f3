import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ProjectTabs = {
  Sheets: undefined;
  Takeoff: undefined;
  Bid: undefined;
};

/** A screen with a `projectId` is shown only once that project is open on the desk. */
export type Routes = {
  Start: undefined;
  Project: { projectId: string } & NavigatorScreenParams<ProjectTabs>;
  /** `itemId` starts measuring that item, and `measurementId` centres on that measurement. */
  Viewer: {
    projectId: string;
    sheetId: string;
    itemId?: string;
    measurementId?: string;
  };
  /** Lines a revised drawing up with the one it replaces, and compares the two. */
  Revision: { projectId: string; sheetId: string };
  Details: { projectId: string };
  Item: { projectId: string; itemId: string };
  /** `sheetId` is the sheet to measure on afterwards, and `itemId` a measured item to price from a kit. */
  Kits: { projectId: string; sheetId?: string; itemId?: string };
  Field: { projectId: string; itemId?: string };
  Budget: { projectId: string };
  Proposal: { projectId: string };
  Settings: undefined;
  Company: undefined;
  About: undefined;
  PriceBook: undefined;
  PriceImport: undefined;
};

export type ScreenProps<R extends keyof Routes> = NativeStackScreenProps<
  Routes,
  R
>;

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();

export function useGoBack(): () => void {
  const routes = useRoutes();
  return () => (routes.canGoBack() ? routes.goBack() : routes.replace('Start'));
}
