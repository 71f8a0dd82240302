import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguagePreference } from '../hooks/useLanguagePreference';
import { createI18n } from '../i18n/createI18n';
import LaunchScreen from '../screens/LaunchScreen';

type Props = { children: ReactNode };

export default function LanguageProvider({ children }: Props) {
  const { language, isLoading } = useLanguagePreference();
  const i18n = useMemo(() => createI18n(language), [language]);
  if (isLoading) {
    return <LaunchScreen />;
  }
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
