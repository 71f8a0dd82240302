import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { tw } from '../../theme';
import StyledText from './StyledText';
import { TAB_ROLE } from './tabRole';
import Touchable from './Touchable';

type Props<Value extends string> = {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0`}
      contentContainerStyle={tw`gap-4`}
    >
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            // With large text, the initial tab can be off the screen.
            onLayout={({ nativeEvent: { layout } }) =>
              isSelected &&
              scrollRef.current?.scrollTo({ x: layout.x, animated: false })
            }
            onPress={() => onChange(tab.value)}
            style={tw`min-h-11 min-w-11 items-center justify-end gap-1.5 pb-1`}
          >
            <StyledText
              color={isSelected ? 'accent' : 'secondary'}
              weight={isSelected ? 'semibold' : 'medium'}
            >
              {tab.label}
            </StyledText>
            <View
              style={[tw`h-0.5 w-5 rounded-full`, isSelected && tw`bg-accent`]}
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
