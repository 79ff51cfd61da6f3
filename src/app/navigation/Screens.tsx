import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { BudgetScreen, FieldScreen } from '../../features/field';
import { KitsScreen } from '../../features/kits';
import { ViewerScreen } from '../../features/measuring';
import { PriceBookScreen, PriceImportScreen } from '../../features/prices';
import { DetailsScreen, StartScreen } from '../../features/projects';
import { ProposalScreen } from '../../features/reports';
import {
  AboutScreen,
  CompanyScreen,
  SettingsScreen,
} from '../../features/settings';
import { RevisionScreen } from '../../features/sheets';
import { ItemScreen } from '../../features/takeoff';
import type { Routes } from '../../shared/ui/routes';
import { usePalette } from '../../shared/ui/theme';
import { addressesUnder } from './addresses';
import { ProjectScreen } from './ProjectScreen';
import { screenLayout } from './ScreenGate';

const Stack = createNativeStackNavigator<Routes>();

export function Screens({ basePath }: { basePath?: string }) {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );
  const linking = useMemo(
    () => (basePath ? addressesUnder(basePath) : undefined),
    [basePath],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        {/* A swipe across the plan pans it, and must not go back. */}
        <Stack.Screen
          name="Viewer"
          component={ViewerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Revision"
          component={RevisionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Details" component={DetailsScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="Kits" component={KitsScreen} />
        <Stack.Screen name="Field" component={FieldScreen} />
        <Stack.Screen name="Budget" component={BudgetScreen} />
        <Stack.Screen name="Proposal" component={ProposalScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="PriceBook" component={PriceBookScreen} />
        <Stack.Screen name="PriceImport" component={PriceImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
