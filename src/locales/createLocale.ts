import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { I18n } from 'i18n-js';
import { ApiError } from '../services/api/errors';
import type { Language } from './defineMessages';
import { type MessageKey, MESSAGES } from './messages';

type Timestamp = string | number;

/** The text and the formats of one language. */
export interface Locale {
  language: Language;
  /** A `count` among `values` picks the singular or the plural. */
  getText: (key: MessageKey, values?: Record<string, string | number>) => string;
  /** Explains a failed request in the user's words. */
  describeError: (error: unknown) => string;
  formatMoney: (cents: number) => string;
  formatPercent: (basisPoints: number) => string;
  formatNumber: (value: number) => string;
  /** Turns an API decimal into the text of an input field: "12.50" or "12,50". */
  formatDecimalInput: (decimal: string) => string;
  /** "11:42" */
  formatTime: (timestamp: Timestamp) => string;
  /** "6 May", with the year unless it is the current one. */
  formatDate: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (timestamp: Timestamp) => string;
  /** "today, 11:42" or "6 May, 11:42", for use inside a sentence. */
  formatDateTime: (timestamp: Timestamp) => string;
}

const NUMBER_LOCALES: Record<Language, string> = { en: 'en-IE', es: 'es-ES' };

function isKnownErrorCode(code: string): code is keyof typeof MESSAGES.errors.en {
  return code in MESSAGES.errors.en;
}

export function createLocale(language: Language): Locale {
  const translations = Object.fromEntries(
    Object.entries(MESSAGES).map(([area, text]) => [area, text[language]]),
  );
  const i18n = new I18n({ [language]: translations }, { locale: language });
  const numberLocale = NUMBER_LOCALES[language];
  const moneyFormat = new Intl.NumberFormat(numberLocale, { style: 'currency', currency: 'EUR' });
  const percentFormat = new Intl.NumberFormat(numberLocale, { style: 'percent', maximumFractionDigits: 2 });
  const numberFormat = new Intl.NumberFormat(numberLocale);

  const getText: Locale['getText'] = (key, values) => i18n.t(key, values);

  function formatTime(timestamp: Timestamp): string {
    return dayjs(timestamp).format('HH:mm');
  }

  function formatDate(timestamp: Timestamp): string {
    const date = dayjs(timestamp).locale(language);
    return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
  }

  function findRelativeDay(timestamp: Timestamp): string | undefined {
    if (dayjs().isSame(timestamp, 'day')) return getText('common.today');
    if (dayjs().subtract(1, 'day').isSame(timestamp, 'day')) return getText('common.yesterday');
    return undefined;
  }

  return {
    language,
    getText,
    describeError: (error) =>
      getText(
        error instanceof ApiError && isKnownErrorCode(error.code) ? `errors.${error.code}` : 'errors.unknown',
      ),
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatPercent: (basisPoints) => percentFormat.format(basisPoints / 10_000),
    formatNumber: (value) => numberFormat.format(value),
    formatDecimalInput: (decimal) => (language === 'es' ? decimal.replace('.', ',') : decimal),
    formatTime,
    formatDate,
    formatDay: (timestamp) => findRelativeDay(timestamp) ?? formatDate(timestamp),
    formatDateTime: (timestamp) =>
      `${findRelativeDay(timestamp)?.toLowerCase() ?? formatDate(timestamp)}, ${formatTime(timestamp)}`,
  };
}
