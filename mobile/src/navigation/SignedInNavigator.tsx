import { useLanguageSync } from '../hooks/useLanguageSync';
import { useUser } from '../hooks/useUser';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import PaymentProfileScreen from '../screens/paymentProfile/PaymentProfileScreen';
import DeleteAccountScreen from '../screens/profile/DeleteAccountScreen';
import PrivacyScreen from '../screens/profile/PrivacyScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import EditRequestScreen from '../screens/requests/EditRequestScreen';
import NewRequestScreen from '../screens/requests/NewRequestScreen';
import RequestDetailScreen from '../screens/requests/RequestDetailScreen';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import { Stack, STACK_OPTIONS } from './stack';
import TabNavigator from './TabNavigator';
import { useAlertDelivery } from './useAlertDelivery';

// Metro inlines requires, so `getComponent` defers each module to its first use.
// No route is a native modal: on iOS it would draw above the lock screen.
export default function SignedInNavigator() {
  const isNewAccount = useUser()?.onboardedAt === null;
  useLanguageSync();
  useAlertDelivery();
  return (
    <Stack.Navigator
      initialRouteName={isNewAccount ? 'Welcome' : 'Tabs'}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen
        name="History"
        getComponent={() => HistoryScreen}
        // From iOS 26, a swipe anywhere goes back, which would interrupt scrubbing.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="NewRequest" getComponent={() => NewRequestScreen} />
      <Stack.Screen name="EditRequest" getComponent={() => EditRequestScreen} />
      <Stack.Screen
        name="RequestDetail"
        getComponent={() => RequestDetailScreen}
      />
      <Stack.Screen
        name="PaymentProfile"
        getComponent={() => PaymentProfileScreen}
      />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen
        name="DeleteAccount"
        getComponent={() => DeleteAccountScreen}
      />
    </Stack.Navigator>
  );
}
