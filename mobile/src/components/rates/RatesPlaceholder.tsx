import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../../theme';
import Card from '../common/Card';
import Placeholder from '../common/Placeholder';
import PlaceholderGroup from '../common/PlaceholderGroup';

export default function RatesPlaceholder() {
  return (
    <PlaceholderGroup style={tw`gap-2.5`}>
      <CardPlaceholder style={tw`h-29`} />
      <View style={tw`flex-row gap-2.5`}>
        <CardPlaceholder style={tw`h-33 flex-1 p-3`} />
        <CardPlaceholder style={tw`h-33 flex-1 p-3`} />
      </View>
      <CardPlaceholder style={tw`h-31`} />
    </PlaceholderGroup>
  );
}

function CardPlaceholder({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <Card style={[tw`justify-between`, style]}>
      <Placeholder style={tw`h-3.5 w-18`} />
      <Placeholder style={tw`h-8 w-36 max-w-full`} />
      <Placeholder style={tw`h-3 w-3/5`} />
    </Card>
  );
}
