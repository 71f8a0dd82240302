import {
  formatBs,
  formatDay,
  type HistoryRange,
  type RateKey,
  type SeriesStatistics,
} from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import ChartPlaceholder from '../../components/history/ChartPlaceholder';
import HistoryChart from '../../components/history/HistoryChart';
import type { RateHistory } from '../../hooks/history/useRateHistory';
import { useTextContext } from '../../hooks/rates/useTextContext';
import { tw } from '../../theme';

type Props = {
  rateKey: RateKey;
  range: HistoryRange;
  history: RateHistory;
  statistics: SeriesStatistics | null;
};

/** The chart, or the loading, failed or empty state in its place. */
export default function HistoryChartSection({
  rateKey,
  range,
  history,
  statistics,
}: Props) {
  const context = useTextContext();
  const { t, language } = context;
  const navigation = useNavigation();
  const retry = useMutation({ mutationFn: history.retry });

  if (history.status === 'loading') {
    return <ChartPlaceholder />;
  }
  if (statistics === null) {
    return (
      <View style={tw`min-h-76`}>
        {history.status === 'failed' ? (
          <EmptyState
            icon={CloudOff}
            title={t('history.failedTitle')}
            message={t('history.failedMessage')}
            action={{
              label: t('common.retry'),
              isBusy: retry.isPending,
              onPress: () => retry.mutate(),
            }}
          />
        ) : (
          <EmptyState
            icon={ChartLine}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('history.backToRates'),
              variant: 'secondary',
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Rates' }, { pop: true }),
            }}
          />
        )}
      </View>
    );
  }
  const { firstPoint, lastPoint, minValue, maxValue } = statistics;
  return (
    <HistoryChart
      series={history.series}
      context={context}
      isStale={history.isStale}
      summary={t('history.chartSummary', {
        rateName: t(`common.rateName.${rateKey}`),
        rangeName: t(`history.rangeName.${range}`),
        firstValue: formatBs(firstPoint.value),
        firstDay: formatDay(firstPoint.day, 'full', language),
        lastValue: formatBs(lastPoint.value),
        lastDay: formatDay(lastPoint.day, 'full', language),
        minValue: formatBs(minValue),
        maxValue: formatBs(maxValue),
      })}
    />
  );
}
