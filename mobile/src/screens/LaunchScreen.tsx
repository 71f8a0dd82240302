import { View } from 'react-native';
import BrandMark from '../components/common/BrandMark';
import { tw } from '../theme';

/** Continues the native launch screen while stored state loads. */
export default function LaunchScreen() {
  return (
    <View style={tw`flex-1 items-center justify-center bg-background`}>
      <BrandMark size={96} />
    </View>
  );
}
