import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tw } from '../../theme';

type Props = { children: ReactNode };

/** A row, of chips for example, that scrolls past the screen's gutters. */
export default function HorizontalScroll({ children }: Props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`items-center gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}
