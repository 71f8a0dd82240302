import {
  formatBs,
  formatDay,
  formatPercent,
  formatTime,
  getCaracasDay,
  getPercentChange,
  type Language,
  type NotificationText,
  type Rate,
  type WatchedRate,
} from '@morocota/core';

const es = {
  rateNames: {
    BCV_USD: 'Dólar BCV',
    BCV_EUR: 'Euro BCV',
    P2P_USDT: 'USDT P2P',
    AVG: 'Promedio',
  },
  increase: 'subió',
  decrease: 'bajó',
  baseline: 'antes',
  startDay: 'Rige desde el',
  valueDate: 'fecha valor',
  summary: 'Tasas del',
  stale: 'desactualizada',
};

const en: typeof es = {
  rateNames: {
    BCV_USD: 'BCV dollar',
    BCV_EUR: 'BCV euro',
    P2P_USDT: 'USDT P2P',
    AVG: 'Average',
  },
  increase: 'rose',
  decrease: 'fell',
  baseline: 'was',
  startDay: 'Applies from',
  valueDate: 'value date',
  summary: 'Rates for',
  stale: 'stale',
};

const CATALOGS = { es, en };

/** The body dates the value, because a phone can display it days later. */
export function formatRateAlert(
  rate: WatchedRate,
  baseline: number,
  language: Language,
): NotificationText {
  const catalog = CATALOGS[language];
  const changePct = getPercentChange(baseline, rate.value);
  const verb = changePct > 0 ? catalog.increase : catalog.decrease;
  const percent = formatPercent(Math.abs(changePct), language);
  return {
    title: `${catalog.rateNames[rate.key]} ${verb} ${percent}`,
    body: [
      `${formatBs(rate.value)} (${catalog.baseline} ${formatBs(baseline)})`,
      formatRateDate(rate, language),
    ].join('\n'),
  };
}

export function formatDailySummary(
  rates: Rate[],
  day: string,
  language: Language,
): NotificationText {
  const catalog = CATALOGS[language];
  const lines = rates.map(({ key, value, isStale }) => {
    const line = `${catalog.rateNames[key]}: ${formatBs(value)}`;
    return isStale ? `${line} (${catalog.stale})` : line;
  });
  return {
    title: `${catalog.summary} ${formatDay(day, 'long', language)}`,
    body: lines.join('\n'),
  };
}

function formatRateDate(rate: WatchedRate, language: Language): string {
  if (rate.key === 'BCV_USD' || rate.key === 'BCV_EUR') {
    const catalog = CATALOGS[language];
    const text = `${catalog.startDay} ${formatDay(rate.startDay, 'long', language)}`;
    const valueDate = formatDay(rate.valueDate, 'medium', language);
    return rate.startDay === rate.valueDate
      ? text
      : `${text} (${catalog.valueDate} ${valueDate})`;
  }
  const day = formatDay(getCaracasDay(rate.fetchedAt), 'short', language);
  return `${day}, ${formatTime(rate.fetchedAt, language)}`;
}
