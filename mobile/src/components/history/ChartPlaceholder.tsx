import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Placeholder from '../common/Placeholder';

/** Has the height of HistoryChart, so the range selector does not move. */
export default function ChartPlaceholder() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`h-76 gap-2`}
    >
      <Placeholder style={tw`mt-1 h-9 w-40`} />
      <Placeholder style={tw`h-4 w-32`} />
      <Placeholder style={tw`mt-2 flex-1 bg-raised`} />
    </View>
  );
}
