import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { colors, tw } from '../../theme';
import Button from '../common/Button';
import Touchable from '../common/Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type Props = { onPress: () => void };

const FLOATING_STYLE = tw`absolute bottom-3 right-4 rounded-full`;

/** Floats over the list. A narrow screen gets only the icon, which covers less of it. */
export default function NewRequestButton({ onPress }: Props) {
  const { t } = useTranslation();
  const label = t('requests.list.newRequest');
  return useIsNarrowScreen() ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        FLOATING_STYLE,
        tw`h-13 w-13 items-center justify-center bg-accent`,
      ]}
    >
      <Plus size={24} color={colors.background} />
    </Touchable>
  ) : (
    <Button
      icon={Plus}
      label={label}
      onPress={onPress}
      style={[FLOATING_STYLE, tw`px-5`]}
    />
  );
}
