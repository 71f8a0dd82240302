import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import AssistantScreen from '../screens/assistant/AssistantScreen';
import CalculatorScreen from '../screens/calculator/CalculatorScreen';
import RatesScreen from '../screens/rates/RatesScreen';
import RequestsScreen from '../screens/requests/RequestsScreen';
import PreloadBoundary from './PreloadBoundary';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Rates" component={RatesScreen} />
      <Tabs.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Tabs.Screen name="Requests" getComponent={() => RequestsScreen} />
      <Tabs.Screen name="Assistant" getComponent={() => AssistantScreen} />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <PreloadBoundary>{children}</PreloadBoundary>;
}
