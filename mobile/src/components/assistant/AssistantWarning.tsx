import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';

// The line never scrolls away, so at 200% it would displace the chat.
const MAX_FONT_SCALE = 1.3;

export default function AssistantWarning() {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-2 px-4 pb-2`}>
      <Info size={16} color={colors.tertiary} />
      <StyledText
        variant="caption"
        color="tertiary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`flex-1`}
      >
        {t('assistant.warning')}
      </StyledText>
    </View>
  );
}
