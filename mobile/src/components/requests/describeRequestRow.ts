import {
  formatBs,
  formatCompactMoney,
  formatDecimal,
  formatMoney,
  getDisplayedAmount,
  isPartlyPaid,
  type Language,
  type PaymentRequest,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { describeRelativeDay } from '../../i18n/describeRelativeDay';
import type { ColorName } from '../../theme';

export type RowState = {
  request: PaymentRequest;
  /** A Caracas day; unlike the time, it does not re-render every row each minute. */
  today: string;
  isQuoteOutdated: boolean;
  syncStatus: 'pending' | 'rejected' | null;
};

type RowText = {
  amountBs: string;
  amount: string;
  day: string;
  notes: { text: string; color: ColorName }[];
  spokenLabel: string;
};

export function describeRequestRow(
  { request, today, isQuoteOutdated, syncStatus }: RowState,
  language: Language,
  t: TFunction,
): RowText {
  const { clientLabel, concept, currency, status, paidAt, createdAt } = request;
  const balance = getDisplayedAmount(request);
  const amountBs = formatBs(balance.amountBs);
  const amount = isPartlyPaid(request)
    ? t('requests.list.balanceOf', {
        balance: formatDecimal(balance.amount),
        amount: formatCompactMoney(request.amount, currency),
      })
    : formatMoney(request.amount, currency);
  const day = describeRelativeDay(paidAt ?? createdAt, today, language, t);

  const notes: RowText['notes'] = [];
  if (isQuoteOutdated) {
    notes.push({ text: t('requests.olderRate'), color: 'warning' });
  }
  if (syncStatus !== null) {
    notes.push({
      text: t(`requests.sync.status.${syncStatus}`),
      color: syncStatus === 'rejected' ? 'decrease' : 'secondary',
    });
  }

  const spokenLabel = [
    clientLabel,
    concept,
    day,
    amountBs,
    amount,
    ...notes.map(note => note.text),
    t(`requests.status.${status}`),
  ]
    .filter(Boolean)
    .join(', ');
  return { amountBs, amount, day, notes, spokenLabel };
}
