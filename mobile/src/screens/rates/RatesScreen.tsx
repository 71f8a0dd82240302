import { getRatesOverview, type RateKey } from '@morocota/core';
import Calculator from 'lucide-react-native/icons/calculator';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback, useMemo } from 'react';
import { RefreshControl, View } from 'react-native';
import BrandMark from '../../components/common/BrandMark';
import EmptyState from '../../components/common/EmptyState';
import OfflineBanner from '../../components/common/OfflineBanner';
import StyledText from '../../components/common/StyledText';
import { REFRESH_COLORS } from '../../components/common/refreshColors';
import RateCardGrid from '../../components/rates/RateCardGrid';
import RatesPlaceholder from '../../components/rates/RatesPlaceholder';
import ShortcutButton from '../../components/rates/ShortcutButton';
import { useSharePaymentDetails } from '../../hooks/paymentProfile/useSharePaymentDetails';
import { useRateRefresh } from '../../hooks/rates/useRateRefresh';
import { useTextContext } from '../../hooks/rates/useTextContext';
import { useRates } from '../../hooks/useRates';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { formatRatesMessage } from '../../i18n/rateTexts';
import type { TabScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import VersionNotice from '../profile/VersionNotice';
import TabScreenLayout from '../TabScreenLayout';

export default function RatesScreen({ navigation }: TabScreenProps<'Rates'>) {
  const context = useTextContext();
  const { t } = context;
  const { summary, rates, now, isLoading, isOffline } = useRates();
  const { isRefreshing, refresh } = useRateRefresh();
  const { sendText } = useWhatsApp();
  const sharePaymentDetails = useSharePaymentDetails();
  // An import can create the summary before the first fetch adds a snapshot.
  const overview = useMemo(
    () =>
      summary?.snapshots.length ? getRatesOverview(summary, rates, now) : null,
    [summary, rates, now],
  );
  const openHistory = useCallback(
    (rateKey: RateKey) => navigation.navigate('History', { rateKey }),
    [navigation],
  );

  return (
    <TabScreenLayout
      title={t('common.appName')}
      leading={<BrandMark size={30} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && overview !== null}
          onRefresh={refresh}
          {...REFRESH_COLORS}
        />
      }
    >
      <VersionNotice isRequiredOnly />
      {overview && isOffline && (
        <OfflineBanner message={t('rates.offlineMessage')} />
      )}
      {overview && (
        <RateCardGrid {...overview} context={context} onSelect={openHistory} />
      )}
      {!overview && isLoading && <RatesPlaceholder />}
      {!overview && !isLoading && (
        <EmptyState
          icon={CloudOff}
          title={t('rates.unavailableTitle')}
          message={t('rates.unavailableMessage')}
          action={{
            label: t('common.retry'),
            isBusy: isRefreshing,
            onPress: refresh,
          }}
        />
      )}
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
      <StyledText variant="caption" color="tertiary" align="center">
        {t('rates.disclaimer')}
      </StyledText>
    </TabScreenLayout>
  );
}
