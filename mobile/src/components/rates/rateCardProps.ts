import type { RateOverview } from '@morocota/core';
import type { TextContext } from '../../i18n/rateTexts';

export type RateCardProps = {
  overview: RateOverview;
  context: TextContext;
  onPress: () => void;
};
