import {
  formatBs,
  formatDecimal,
  formatTime,
  getTriggerValues,
  MONEY_DECIMALS,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';

type Props = {
  baseline: number | null;
  /** The baseline is printed only when it differs from this value. */
  currentValue: number | null;
  thresholdPct: number;
  /** Null when no cooldown is running. */
  cooldownEndsAt: string | null;
};

export default function TriggerValuesPanel({
  baseline,
  currentValue,
  thresholdPct,
  cooldownEndsAt,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const triggers =
    baseline === null
      ? null
      : getTriggerValues(baseline, thresholdPct, MONEY_DECIMALS);

  return (
    <View accessible style={tw`gap-0.5 rounded-lg bg-raised px-3 py-2.5`}>
      <StyledText variant="caption" color="secondary">
        {triggers === null
          ? t('alerts.baselineUnknown')
          : t('alerts.triggerValues', {
              upperValue: formatDecimal(triggers.upperValue),
              lowerValue: formatBs(triggers.lowerValue),
            })}
      </StyledText>
      {baseline !== null && baseline !== currentValue && (
        <StyledText variant="caption" color="tertiary">
          {t('alerts.baseline', { value: formatBs(baseline) })}
        </StyledText>
      )}
      {cooldownEndsAt !== null && (
        <StyledText variant="caption" color="tertiary">
          {t('alerts.cooldown', { time: formatTime(cooldownEndsAt, language) })}
        </StyledText>
      )}
    </View>
  );
}
