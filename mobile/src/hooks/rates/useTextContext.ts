import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextContext } from '../../i18n/rateTexts';
import { useLanguage } from '../../i18n/useLanguage';
import { useNow } from '../useNow';

/** Cards and rows take this as a prop, which costs less than a subscription in each. */
export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => ({ t, language, now }), [t, language, now]);
}
