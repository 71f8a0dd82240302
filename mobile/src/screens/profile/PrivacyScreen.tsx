import ChartLine from 'lucide-react-native/icons/chart-line';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RowGroup from '../../components/common/RowGroup';
import StyledText from '../../components/common/StyledText';
import { colors, tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';

const TOPIC_GROUPS = [
  [
    { key: 'tracking', Icon: EyeOff },
    { key: 'account', Icon: Database },
    { key: 'device', Icon: Smartphone },
    { key: 'assistant', Icon: Sparkles },
    { key: 'deletion', Icon: UserX },
  ],
  [
    { key: 'rates', Icon: ChartLine },
    { key: 'legal', Icon: Scale },
  ],
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <StackScreenLayout title={t('account.privacy.title')}>
      {TOPIC_GROUPS.map(topics => (
        <RowGroup key={topics[0].key}>
          {topics.map(({ key, Icon }) => (
            <View key={key} style={tw`flex-row gap-3 py-4`}>
              <Icon size={20} color={colors.accent} />
              <View style={tw`flex-1 gap-1`}>
                <StyledText role="heading" variant="heading">
                  {t(`account.privacy.${key}.title`)}
                </StyledText>
                <StyledText color="secondary">
                  {t(`account.privacy.${key}.body`)}
                </StyledText>
              </View>
            </View>
          ))}
        </RowGroup>
      ))}
    </StackScreenLayout>
  );
}
