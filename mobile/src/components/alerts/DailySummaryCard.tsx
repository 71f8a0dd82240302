import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import StyledText from '../common/StyledText';
import Toggle from '../common/Toggle';

type Props = { isEnabled: boolean; onToggle: (isEnabled: boolean) => void };

export default function DailySummaryCard({ isEnabled, onToggle }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={tw`mt-2 flex-row items-center gap-3 py-3`}>
      <IconCircle icon={Sunrise} size={40} />
      <View accessible style={tw`flex-1`}>
        <StyledText weight="semibold">{t('alerts.dailySummary')}</StyledText>
        <StyledText variant="caption" color="secondary">
          {t('alerts.dailySummaryTime')}
        </StyledText>
      </View>
      <Toggle
        label={t('alerts.dailySummary')}
        isOn={isEnabled}
        onChange={onToggle}
      />
    </Card>
  );
}
