import {
  formatBs,
  formatDay,
  type AlertSetting,
  type AlertStatus,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import Badge from '../common/Badge';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import Toggle from '../common/Toggle';
import ThresholdStepper from './ThresholdStepper';
import TriggerValuesPanel from './TriggerValuesPanel';

type Props = {
  setting: AlertSetting;
  status: AlertStatus;
  onToggle: (isEnabled: boolean) => void;
  onThresholdChange: (thresholdPct: number) => void;
};

export default function AlertCard({
  setting,
  status,
  onToggle,
  onThresholdChange,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rate, isNextRate, baseline, cooldownEndsAt } = status;
  const rateName = t(`common.rateName.${setting.source}`);

  function describeValue(): string {
    if (rate === null) {
      return t('alerts.rateUnknown');
    }
    const value = formatBs(rate.value);
    const day = formatDay(rate.startDay, 'medium', language);
    return isNextRate ? t('alerts.nextRate', { value, day }) : value;
  }

  return (
    <Card isHighlighted={setting.enabled} style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View accessible style={tw`flex-1`}>
          <StyledText weight="semibold">{rateName}</StyledText>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <StyledText variant="caption" color="secondary" style={tw`shrink`}>
              {describeValue()}
            </StyledText>
            {rate?.isStale && <Badge tone="warning" text={t('common.stale')} />}
          </View>
        </View>
        <Toggle
          label={t('alerts.toggleLabel', { rateName })}
          isOn={setting.enabled}
          onChange={onToggle}
        />
      </View>
      {setting.enabled && (
        <View style={tw`gap-3 pb-1`}>
          <ThresholdStepper
            rateName={rateName}
            thresholdPct={setting.thresholdPct}
            onChange={onThresholdChange}
          />
          <TriggerValuesPanel
            baseline={baseline}
            currentValue={rate?.value ?? null}
            thresholdPct={setting.thresholdPct}
            cooldownEndsAt={cooldownEndsAt}
          />
        </View>
      )}
    </Card>
  );
}
