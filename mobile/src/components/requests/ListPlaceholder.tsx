import { View } from 'react-native';
import { tw } from '../../theme';
import Placeholder from '../common/Placeholder';
import PlaceholderGroup from '../common/PlaceholderGroup';

const ROW_INDEXES = [0, 1, 2, 3];

export default function ListPlaceholder() {
  return (
    <PlaceholderGroup style={tw`px-4`}>
      {ROW_INDEXES.map(index => (
        <View key={index} style={tw`h-17 flex-row items-center gap-3`}>
          <Placeholder style={tw`h-10 w-10 rounded-full`} />
          <View style={tw`flex-1 gap-2`}>
            <Placeholder style={tw`h-3.5 w-3/5`} />
            <Placeholder style={tw`h-3 w-4/5`} />
          </View>
          <Placeholder style={tw`h-4 w-22`} />
        </View>
      ))}
    </PlaceholderGroup>
  );
}
