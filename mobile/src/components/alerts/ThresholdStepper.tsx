import {
  formatPercent,
  MAX_THRESHOLD_PCT,
  MIN_THRESHOLD_PCT,
  stepThreshold,
} from '@morocota/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import RoundButton from '../common/RoundButton';
import StyledText from '../common/StyledText';

type Props = {
  rateName: string;
  thresholdPct: number;
  onChange: (thresholdPct: number) => void;
};

export default function ThresholdStepper({
  rateName,
  thresholdPct,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  function handleStep(direction: 1 | -1): void {
    const nextThresholdPct = stepThreshold(thresholdPct, direction);
    onChange(nextThresholdPct);
    AccessibilityInfo.announceForAccessibility(
      formatPercent(nextThresholdPct, language, 1),
    );
  }

  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
      <StyledText color="secondary">{t('alerts.threshold')}</StyledText>
      <View style={tw`flex-row items-center gap-1`}>
        <RoundButton
          icon={Minus}
          label={t('alerts.decreaseThreshold', { rateName })}
          isDisabled={thresholdPct <= MIN_THRESHOLD_PCT}
          onPress={() => handleStep(-1)}
        />
        <StyledText variant="subtitle" align="center" style={tw`min-w-17`}>
          {formatPercent(thresholdPct, language, 1)}
        </StyledText>
        <RoundButton
          icon={Plus}
          label={t('alerts.increaseThreshold', { rateName })}
          isDisabled={thresholdPct >= MAX_THRESHOLD_PCT}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  );
}
