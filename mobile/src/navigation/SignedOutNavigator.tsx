import PrivacyScreen from '../screens/profile/PrivacyScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import VerifyCodeScreen from '../screens/signIn/VerifyCodeScreen';
import { Stack, STACK_OPTIONS } from './stack';

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
