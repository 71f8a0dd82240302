import type { RatesOverview } from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import ShortcutButton from '../../components/rates/ShortcutButton';
import { useSharePaymentDetails } from '../../hooks/paymentProfile/useSharePaymentDetails';
import { useTextContext } from '../../hooks/rates/useTextContext';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { formatRatesMessage } from '../../i18n/rateTexts';
import type { TabScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';

type Props = { overview: RatesOverview | null };

export default function RateShortcuts({ overview }: Props) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useNavigation<TabScreenProps<'Rates'>['navigation']>();
  const { sendText } = useWhatsApp();
  const sharePaymentDetails = useSharePaymentDetails();
  return (
    <View style={tw`mt-0.5 flex-row flex-wrap gap-y-3`}>
      <ShortcutButton
        icon={Calculator}
        text={t('rates.calculate')}
        onPress={() => navigation.navigate('Calculator')}
      />
      <ShortcutButton
        icon={HandCoins}
        text={t('rates.newRequest')}
        onPress={() => navigation.navigate('NewRequest')}
      />
      <ShortcutButton
        icon={Share2}
        text={t('common.share')}
        label={t('rates.shareLabel')}
        isDisabled={!overview}
        onPress={() =>
          overview && sendText(formatRatesMessage(overview, context), null)
        }
      />
      <ShortcutButton
        icon={Smartphone}
        text={t('rates.myDetails')}
        label={t('rates.myDetailsLabel')}
        onPress={sharePaymentDetails}
      />
    </View>
  );
}
