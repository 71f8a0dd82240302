import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useSession } from '../hooks/useSession';
import { colors } from '../theme';

import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export default function RootNavigator() {
  const { status } = useSession();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {status === 'signedIn' ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
