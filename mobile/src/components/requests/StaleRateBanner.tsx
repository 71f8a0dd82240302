import { formatDay, type Rate } from '@morocota/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import Banner from '../common/Banner';

type Props = { rate: Rate | null };

/** Renders nothing unless `rate` is stale. */
export default function StaleRateBanner({ rate }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!rate?.isStale) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      message={t('requests.staleRate', {
        day: formatDay(rate.valueDate, 'medium', language),
      })}
    />
  );
}
