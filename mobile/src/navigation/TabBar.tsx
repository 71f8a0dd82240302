import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StyledText from '../components/common/StyledText';
import Touchable from '../components/common/Touchable';
import { colors, tw } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Rates: ChartLine,
  Calculator,
  Requests: ReceiptText,
  Assistant: Sparkles,
};
// The longest label fills its quarter of a 320 dp screen at this scale.
const MAX_LABEL_SCALE = 1.15;

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      style={[
        tw`flex-row border-t border-raised bg-background`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const Icon = ICONS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'tertiary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={tw`min-h-14 flex-1 items-center justify-center gap-0.5 pt-1`}
          >
            <Icon
              size={22}
              color={colors[color]}
              strokeWidth={isSelected ? 2.3 : 1.8}
            />
            <StyledText
              variant="caption"
              color={color}
              weight={isSelected ? 'semibold' : 'normal'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}
