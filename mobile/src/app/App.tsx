import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ToastProvider from '../components/common/ToastProvider';
import RootNavigator from '../navigation/RootNavigator';
import type { Services } from '../services/services';
import { tw } from '../theme';
import DataProvider from './DataProvider';
import ErrorBoundary from './ErrorBoundary';
import LanguageProvider from './LanguageProvider';
import LockGate from './LockGate';

type Props = { services: Services };

export default function App({ services }: Props) {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DataProvider services={services}>
          <LanguageProvider>
            <ErrorBoundary>
              <LockGate>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </LockGate>
            </ErrorBoundary>
          </LanguageProvider>
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
