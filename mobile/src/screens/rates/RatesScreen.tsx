import { getRatesOverview, type RateKey } from '@morocota/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useMemo } from 'react';
import { RefreshControl } from 'react-native';
import BrandMark from '../../components/common/BrandMark';
import EmptyState from '../../components/common/EmptyState';
import OfflineBanner from '../../components/common/OfflineBanner';
import StyledText from '../../components/common/StyledText';
import { REFRESH_COLORS } from '../../components/common/refreshColors';
import RateCardGrid from '../../components/rates/RateCardGrid';
import RatesPlaceholder from '../../components/rates/RatesPlaceholder';
import { useRateRefresh } from '../../hooks/rates/useRateRefresh';
import { useTextContext } from '../../hooks/rates/useTextContext';
import { useRates } from '../../hooks/useRates';
import type { TabScreenProps } from '../../navigation/routes';
import VersionNotice from '../profile/VersionNotice';
import TabScreenLayout from '../TabScreenLayout';
import RateShortcuts from './RateShortcuts';

export default function RatesScreen({ navigation }: TabScreenProps<'Rates'>) {
  const context = useTextContext();
  const { t } = context;
  const { summary, rates, now, isLoading, isOffline } = useRates();
  const { isRefreshing, refresh } = useRateRefresh();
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
      <RateShortcuts overview={overview} />
      <StyledText variant="caption" color="tertiary" align="center">
        {t('rates.disclaimer')}
      </StyledText>
    </TabScreenLayout>
  );
}
