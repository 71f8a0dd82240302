import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common/toastContext';
import { useRates } from '../useRates';

type RateRefresh = { isRefreshing: boolean; refresh: () => Promise<void> };

/** A refresh that the user asked for: its result is reported in a toast. */
export function useRateRefresh(): RateRefresh {
  const { t } = useTranslation();
  const showToast = useToast();
  const { rates, refresh: refreshRates } = useRates();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await refreshRates();
    setIsRefreshing(false);
    // After a fetch the cards show its outcome, which can still be stale or missing rates.
    if (result === 'failed') {
      showToast({ message: t('rates.refreshFailed'), isError: true });
    } else if (result === 'upToDate') {
      const isCurrent = Object.values(rates).every(
        rate => rate?.isStale === false,
      );
      showToast({
        message: t(isCurrent ? 'rates.upToDate' : 'rates.nothingNewer'),
      });
    }
  }

  return { isRefreshing, refresh };
}
