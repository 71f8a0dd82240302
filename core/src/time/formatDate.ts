import moment from 'moment';
import type { Language } from '../users/language';
import { toCaracasMoment, toDayMoment, type Instant } from './caracasTime';

export type DayStyle = 'short' | 'medium' | 'long' | 'full' | 'month';

const DAY_FORMATS: Record<DayStyle, Record<Language, string>> = {
  short: { es: 'D MMM', en: 'MMM D' },
  medium: { es: 'ddd D MMM', en: 'ddd, MMM D' },
  long: { es: 'dddd D [de] MMMM', en: 'dddd, MMMM D' },
  full: { es: 'D MMM YYYY', en: 'MMM D, YYYY' },
  month: { es: 'MMMM', en: 'MMMM' },
};
const MOMENT_LOCALES: Record<Language, string> = { es: 'es-ve', en: 'en' };

// moment's `es` locale abbreviates with dots and has no `a. m.` or `p. m.`.
moment.defineLocale(MOMENT_LOCALES.es, {
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
      ' ',
    ),
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
  meridiem: hour => (hour < 12 ? 'a.\u00A0m.' : 'p.\u00A0m.'),
});

/**
 * Formats a `YYYY-MM-DD` day. In Spanish: short `14 ene`,
 * medium `jue 14 ene`, long `jueves 14 de enero`, full `14 ene 2027`.
 */
export function formatDay(
  day: string,
  style: DayStyle,
  language: Language,
): string {
  return toDayMoment(day)
    .locale(MOMENT_LOCALES[language])
    .format(DAY_FORMATS[style][language]);
}

/** `14/01`: day first in both languages. */
export function formatNumericDay(day: string): string {
  return toDayMoment(day).format('DD/MM');
}

/** Formats the Caracas time of `instant`: `5:40 p. m.`, `5:40 PM`. */
export function formatTime(instant: Instant, language: Language): string {
  return toCaracasMoment(instant)
    .locale(MOMENT_LOCALES[language])
    .format('h:mm\u00A0A');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
