import { selectLanguage, type Language } from '@morocota/core';
import { useServices } from './useServices';
import { useStoredValue, type StoredValueDefinition } from './useStoredValue';

export type LanguagePreference = Language | 'device';

type LanguagePreferenceResult = {
  preference: LanguagePreference;
  /** The language in effect. */
  language: Language;
  isLoading: boolean;
  setPreference: (preference: LanguagePreference) => Promise<void>;
};

const LANGUAGE_PREFERENCE: StoredValueDefinition<LanguagePreference> = {
  scope: 'device',
  key: 'language',
  version: 1,
  defaultValue: 'device',
};

export function useLanguagePreference(): LanguagePreferenceResult {
  const { device } = useServices();
  const { value, isLoading, setValue } = useStoredValue(LANGUAGE_PREFERENCE);
  return {
    preference: value,
    language: value === 'device' ? selectLanguage(device.localeTag) : value,
    isLoading,
    setPreference: setValue,
  };
}
