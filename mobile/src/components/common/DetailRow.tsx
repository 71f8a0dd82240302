import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from './StyledText';

type Props = { label: string; value: string };

export default function DetailRow({ label, value }: Props) {
  return (
    <View accessible style={tw`flex-row gap-4 py-3`}>
      <StyledText color="secondary" style={tw`max-w-1/2`}>
        {label}
      </StyledText>
      <StyledText align="right" style={tw`flex-1`}>
        {value}
      </StyledText>
    </View>
  );
}
