import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import RoundButton from './RoundButton';
import StyledText from './StyledText';

type Props = {
  title?: string;
  onBack?: () => void;
  leading?: ReactNode;
  /** RoundButtons at the right edge. */
  actions?: ReactNode;
};

export default function ScreenHeader({
  title,
  onBack,
  leading,
  actions,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={tw`min-h-16 flex-row items-center gap-2 px-4`}>
      {onBack && (
        <View style={tw`-ml-3 -mr-2`}>
          <RoundButton
            variant="plain"
            icon={ChevronLeft}
            label={t('common.navigateBack')}
            onPress={onBack}
          />
        </View>
      )}
      {leading}
      <View style={tw`flex-1`}>
        {title !== undefined && (
          <StyledText role="heading" variant={onBack ? 'subtitle' : 'title'}>
            {title}
          </StyledText>
        )}
      </View>
      {actions}
    </View>
  );
}
