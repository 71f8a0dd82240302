import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/createI18n';
import ErrorBoundary from './ErrorBoundary';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

test('Try again renders the children after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingChild() {
    if (shouldThrow) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <I18nextProvider i18n={createI18n('en')}>
        <ErrorBoundary>
          <FailingChild />
        </ErrorBoundary>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
