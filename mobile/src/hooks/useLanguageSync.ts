import { useEffect, useRef } from 'react';
import { useLanguagePreference } from './useLanguagePreference';
import { useUpdateUser } from './useUpdateUser';
import { useUser } from './useUser';

/**
 * Stores the language in effect in the user document, for the server's text.
 * It writes once per launch or change, so two devices cannot alternate forever.
 */
export function useLanguageSync(): void {
  const { language } = useLanguagePreference();
  const serverLanguage = useUser()?.language;
  const updateUser = useUpdateUser();
  const syncedLanguage = useRef<string | null>(null);

  useEffect(() => {
    if (serverLanguage === undefined || syncedLanguage.current === language) {
      return;
    }
    syncedLanguage.current = language;
    if (serverLanguage !== language) {
      updateUser({ language }).catch(error =>
        console.warn(`Storing language ${language} failed.`, error),
      );
    }
  }, [language, serverLanguage, updateUser]);
}
