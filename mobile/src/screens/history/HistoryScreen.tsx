import {
  getSeriesStatistics,
  RATE_KEYS,
  type HistoryRange,
} from '@morocota/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { View } from 'react-native';
import OfflineBanner from '../../components/common/OfflineBanner';
import RoundButton from '../../components/common/RoundButton';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import CloseList from '../../components/history/CloseList';
import RangeSelector from '../../components/history/RangeSelector';
import StatisticsRow from '../../components/history/StatisticsRow';
import { useRateHistory } from '../../hooks/history/useRateHistory';
import { useTextContext } from '../../hooks/rates/useTextContext';
import type { StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';
import HistoryChartSection from './HistoryChartSection';

export default function HistoryScreen({
  navigation,
  route,
}: StackScreenProps<'History'>) {
  const context = useTextContext();
  const { t } = context;
  const { rateKey } = route.params;
  const [range, setRange] = useState<HistoryRange>('30D');
  const history = useRateHistory(rateKey, range);
  const statistics = getSeriesStatistics(history.series);

  const header = (
    <View style={tw`gap-3 pb-1`}>
      {history.isOffline && statistics && (
        <OfflineBanner message={t('history.offlineMessage')} />
      )}
      <HistoryChartSection
        rateKey={rateKey}
        range={range}
        history={history}
        statistics={statistics}
      />
      <RangeSelector value={range} onChange={setRange} />
      {statistics && <StatisticsRow statistics={statistics} />}
    </View>
  );

  return (
    <StackScreenLayout
      title={t('history.title')}
      isScrollable={false}
      actions={
        <RoundButton
          icon={BellPlus}
          label={t('history.createAlert')}
          onPress={() => navigation.navigate('Alerts')}
        />
      }
    >
      <View style={tw`pb-1 pl-4`}>
        <UnderlineTabs
          tabs={RATE_KEYS.map(value => ({
            value,
            label: t(`common.rateName.${value}`),
          }))}
          value={rateKey}
          onChange={value => navigation.setParams({ rateKey: value })}
        />
      </View>
      <CloseList series={history.series} context={context} header={header} />
    </StackScreenLayout>
  );
}
