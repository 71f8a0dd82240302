import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme';
import Card from './Card';

type Props = { children: ReactNode };

/** A card whose rows are separated by dividers. */
export default function RowGroup({ children }: Props) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={tw`py-0`}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-line`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
