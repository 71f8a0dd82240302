import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme';

type Props = { children: ReactNode };

export default function ReplyBubble({ children }: Props) {
  return (
    <View
      style={tw`max-w-full self-start rounded-2xl rounded-bl border border-line bg-surface px-3.5 py-2.5`}
    >
      {children}
    </View>
  );
}
