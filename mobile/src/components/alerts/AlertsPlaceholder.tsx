import { RATE_KEYS } from '@morocota/core';
import { View } from 'react-native';
import { tw } from '../../theme';
import Card from '../common/Card';
import Placeholder from '../common/Placeholder';
import PlaceholderGroup from '../common/PlaceholderGroup';

export default function AlertsPlaceholder() {
  return (
    <PlaceholderGroup style={tw`gap-3`}>
      {RATE_KEYS.map(rateKey => (
        <Card key={rateKey} style={tw`flex-row items-center justify-between`}>
          <View style={tw`gap-2`}>
            <Placeholder style={tw`h-4 w-24`} />
            <Placeholder style={tw`h-3 w-16`} />
          </View>
          <Placeholder style={tw`h-[30px] w-[50px] rounded-full`} />
        </Card>
      ))}
    </PlaceholderGroup>
  );
}
