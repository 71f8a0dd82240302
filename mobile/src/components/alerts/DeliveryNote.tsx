import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';

export default function DeliveryNote() {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row gap-2`}>
      <Info size={16} color={colors.tertiary} />
      <StyledText variant="caption" color="tertiary" style={tw`flex-1`}>
        {t('alerts.deliveryNote')}
      </StyledText>
    </View>
  );
}
