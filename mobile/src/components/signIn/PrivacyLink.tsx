import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = { onPress: () => void };

export default function PrivacyLink({ onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={onPress}
      style={tw`min-h-11 flex-row items-center justify-center gap-2`}
    >
      <ShieldCheck size={16} color={colors.tertiary} />
      <StyledText variant="caption" color="tertiary" style={tw`shrink`}>
        {t('signIn.noTracking')}{' '}
        <StyledText variant="caption" color="accent">
          {t('signIn.privacy')}
        </StyledText>
      </StyledText>
    </Touchable>
  );
}
