import {
  capitalizeText,
  formatBs,
  formatCompactMoney,
  formatDay,
  formatPhone,
  formatTime,
  getCaracasDay,
  type PaymentRequest,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { describeRate } from '../../i18n/describeRate';
import {
  describeRelativeDay,
  isSameYear,
} from '../../i18n/describeRelativeDay';
import { useLanguage } from '../../i18n/useLanguage';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';

type Props = { request: PaymentRequest; now: Date };

export default function RequestFacts({ request, now }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { concept, clientPhone, paidAt, lastSentAt } = request;
  const today = getCaracasDay(now);

  function formatInstant(instant: string): string {
    const day = getCaracasDay(instant);
    const style = isSameYear(day, today) ? 'medium' : 'full';
    const dayText = capitalizeText(formatDay(day, style, language));
    return `${dayText}, ${formatTime(instant, language)}`;
  }

  const sentText =
    lastSentAt === null
      ? t('requests.detail.neverSent')
      : t('requests.detail.sentCount', {
          count: request.sentCount,
          day: describeRelativeDay(lastSentAt, today, language, t),
        });

  return (
    <RowGroup>
      {request.payments.length > 0 && (
        <DetailRow
          label={t('requests.detail.total')}
          value={`${formatBs(request.amountBs)} · ${formatCompactMoney(request.amount, request.currency)}`}
        />
      )}
      {concept !== '' && (
        <DetailRow label={t('requests.detail.concept')} value={concept} />
      )}
      {clientPhone !== null && (
        <DetailRow
          label={t('requests.detail.phone')}
          value={formatPhone(clientPhone)}
        />
      )}
      <DetailRow label={t('common.rate')} value={describeRate(request, t)} />
      <DetailRow
        label={t('requests.detail.created')}
        value={formatInstant(request.createdAt)}
      />
      {paidAt !== null && (
        <DetailRow
          label={t('requests.detail.paid')}
          value={formatInstant(paidAt)}
        />
      )}
      <DetailRow label={t('requests.detail.sent')} value={sentText} />
    </RowGroup>
  );
}
