import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StyledText from '../components/common/StyledText';
import { TAB_ROLE } from '../components/common/tabRole';
import Touchable from '../components/common/Touchable';
import { colors, tw } from '../theme';
import type { TabRoutes } from './routes';
import { useTabPreload } from './useTabPreload';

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
  useTabPreload(navigation);
  return (
    <View
      role="tablist"
      style={[
        tw`flex-row border-t border-raised bg-background`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

type TabButtonProps = {
  name: keyof TabRoutes;
  isSelected: boolean;
  onSelect: (name: keyof TabRoutes) => void;
};

const TabButton = memo(function TabButtonContent({
  name,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const { t } = useTranslation();
  const Icon = ICONS[name];
  const color = isSelected ? 'accent' : 'tertiary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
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
});
