import {
  addDays,
  capitalizeText,
  formatBs,
  formatDay,
  formatNumericDay,
  formatPercent,
  formatRate,
  formatTime,
  getCaracasDay,
  getHistoryYear,
  HOUR_MS,
  MINUTE_MS,
  RATE_KEYS,
  type DayStyle,
  type Language,
  type Rate,
  type RateGap,
  type RatesOverview,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { isSameYear } from './describeRelativeDay';

/** What a text needs besides its subject. */
export type TextContext = { t: TFunction; language: Language; now: Date };

/** `Up 0.41%`, for screen readers. */
export function describeChange(
  changePct: number,
  { t, language }: TextContext,
): string {
  const percent = formatPercent(Math.abs(changePct), language);
  return changePct === 0
    ? t('rates.unchanged')
    : t(changePct > 0 ? 'rates.increased' : 'rates.decreased', { percent });
}

/** Formats `day`, with its year if that is not the current one. */
export function describeDay(
  day: string,
  style: DayStyle,
  { t, language, now }: TextContext,
): string {
  const text = formatDay(day, style, language);
  return isSameYear(day, getCaracasDay(now))
    ? text
    : t('history.dayWithYear', { day: text, year: getHistoryYear(day) });
}

/** `3,50 Bs (9.59%)` */
export function formatGap(gap: RateGap, language: Language): string {
  return `${formatBs(gap.gapBs)} (${formatPercent(gap.gapPct, language)})`;
}

/** A BCV rate has a value date and a fetch time; the others have only an age. */
export function describeTimestamp(rate: Rate, context: TextContext): string {
  const { t, language, now } = context;
  if (rate.key === 'P2P_USDT' || rate.key === 'AVG') {
    return describeAge(rate.fetchedAt, context);
  }
  const day = formatDay(rate.valueDate, 'medium', language);
  const time = describeFetchTime(rate.fetchedAt, context);
  const today = getCaracasDay(now);
  // The euro's card is narrow; the short form is clear while it has one date.
  if (rate.key === 'BCV_EUR' && getCaracasDay(rate.fetchedAt) === today) {
    return `${capitalizeText(day)} · ${time}`;
  }
  const isToday = rate.valueDate === today;
  const dayText = t(isToday ? 'rates.inEffect' : 'common.valueDate', { day });
  return `${dayText} · ${t('rates.checked', { time })}`;
}

/** The next rate applies from the day after the effective value date, even in a weekend. */
export function describeNextRateStart(
  effectiveRate: Rate,
  { t, language, now }: TextContext,
): string {
  const day = formatDay(addDays(effectiveRate.valueDate, 1), 'short', language);
  return effectiveRate.valueDate === getCaracasDay(now)
    ? t('rates.fromTomorrow')
    : t('rates.fromDay', { day });
}

/** The WhatsApp message with today's rates. */
export function formatRatesMessage(
  { overviewByKey, gap }: RatesOverview,
  context: TextContext,
): string {
  const { t, language, now } = context;
  const formatLine = (label: string, rate: Rate): string => {
    const notes = [
      formatNumericDay(rate.valueDate),
      ...(rate.isStale ? [t('common.stale').toLowerCase()] : []),
    ];
    return `${label}: ${formatRate(rate.value)} Bs (${notes.join(', ')})`;
  };
  const getName = (rate: Rate): string => t(`common.rateName.${rate.key}`);
  const overviews = RATE_KEYS.flatMap(rateKey => overviewByKey[rateKey] ?? []);
  const day = formatDay(getCaracasDay(now), 'long', language);
  const paragraphs = [
    [t('rates.messageTitle', { day })],
    [
      ...overviews.map(({ rate }) => formatLine(getName(rate), rate)),
      ...(gap ? [`${t('common.gap')}: ${formatGap(gap, language)}`] : []),
    ],
    overviews.flatMap(({ rate, nextRate }) =>
      nextRate
        ? formatLine(
            `${describeNextRateStart(rate, context)}, ${getName(rate)}`,
            nextRate,
          )
        : [],
    ),
    [t('rates.messageFooter')],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

function describeAge(fetchedAt: string, context: TextContext): string {
  const { t, now } = context;
  const ageMs = now.getTime() - Date.parse(fetchedAt);
  if (ageMs >= HOUR_MS) {
    return capitalizeText(describeFetchTime(fetchedAt, context));
  }
  return ageMs < MINUTE_MS
    ? t('rates.justNow')
    : t('rates.minutesAgo', { minuteCount: Math.floor(ageMs / MINUTE_MS) });
}

function describeFetchTime(
  fetchedAt: string,
  { t, language, now }: TextContext,
): string {
  const time = formatTime(fetchedAt, language);
  const day = getCaracasDay(fetchedAt);
  const today = getCaracasDay(now);
  if (day === today) {
    return time;
  }
  return day === addDays(today, -1)
    ? `${t('common.yesterday')}, ${time}`
    : `${formatDay(day, 'short', language)}, ${time}`;
}
