import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BidScreen } from '../../features/bid';
import { SheetsScreen } from '../../features/sheets';
import { TakeoffScreen } from '../../features/takeoff';
import type { ProjectTabs } from '../../shared/ui/routes';
import { useIsShort, useIsWide } from '../../shared/ui/theme';
import { ProjectTabBar } from './ProjectTabBar';
import { tabLayout } from './ScreenGate';

const Tabs = createBottomTabNavigator<ProjectTabs>();

const tabBar = (props: BottomTabBarProps) => <ProjectTabBar {...props} />;

export function ProjectScreen() {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={tabLayout}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide || isShort ? 'left' : 'bottom',
      }}
    >
      <Tabs.Screen name="Sheets" component={SheetsScreen} />
      <Tabs.Screen name="Takeoff" component={TakeoffScreen} />
      <Tabs.Screen name="Bid" component={BidScreen} />
    </Tabs.Navigator>
  );
}
