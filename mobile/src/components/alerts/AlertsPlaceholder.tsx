import { RATE_KEYS } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Card from '../common/Card';
import Placeholder from '../common/Placeholder';

export default function AlertsPlaceholder() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`gap-3`}
    >
      {RATE_KEYS.map(rateKey => (
        <Card key={rateKey} style={tw`flex-row items-center justify-between`}>
          <View style={tw`gap-2`}>
            <Placeholder style={tw`h-4 w-24`} />
            <Placeholder style={tw`h-3 w-16`} />
          </View>
          <Placeholder style={tw`h-[30px] w-[50px] rounded-full`} />
        </Card>
      ))}
    </View>
  );
}
