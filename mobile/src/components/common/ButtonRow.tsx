import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tw } from '../../theme';

type Props = { children: ReactNode };

const MAX_ROW_FONT_SCALE = 1.3;

/** Buttons of equal width side by side; stacked when the user's text is large. */
export default function ButtonRow({ children }: Props) {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  const buttons = Children.toArray(children) as ReactElement[];
  return (
    <View style={[tw`gap-2`, isRow && tw`flex-row items-center`]}>
      {buttons.map(button => (
        <View key={button.key} style={isRow && tw`flex-1`}>
          {button}
        </View>
      ))}
    </View>
  );
}
