import type { Language } from '@cargo-ride/contract';
import dayjs from 'dayjs';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useLanguage } from '../i18n';

export type Format = ReturnType<typeof createFormat>;

const datePatterns = {
  en: { date: 'D MMM YYYY', at: ',', time: 'HH:mm' },
  fi: { date: 'D.M.YYYY', at: ' [klo]', time: 'H.mm' },
  lt: { date: 'YYYY-MM-DD', at: '', time: 'HH:mm' },
};

const timeUnits = {
  en: { h: 'h', min: 'min', s: 's' },
  fi: { h: 't', min: 'min', s: 's' },
  lt: { h: 'val.', min: 'min.', s: 'sek.' },
};

const withUnit = (amount: number | string, unit: string): string =>
  `${amount}\u00a0${unit}`;

function createFormat(language: Language) {
  const { date, at, time } = datePatterns[language];
  const { h, min, s } = timeUnits[language];

  const number = (value: number, maximumFractionDigits = 2): string =>
    value.toLocaleString(language, { maximumFractionDigits });

  // Making a formatter takes far longer than using one.
  const moneyStyles: Record<string, Intl.NumberFormat> = {};

  /** A term of the tariff, to the second: "1 min 30 s". */
  const exactDuration = (seconds: number): string => {
    const parts: [number, string][] = [
      [Math.floor(seconds / 3600), h],
      [Math.floor(seconds / 60) % 60, min],
      [seconds % 60, s],
    ];
    const spelled = parts
      .filter(([amount]) => amount > 0)
      .map(part => withUnit(...part));
    return spelled.join(' ') || withUnit(0, min);
  };

  return {
    number,
    exactDuration,
    money(minorUnits: number, currency: string): string {
      const style = (moneyStyles[currency] ??= new Intl.NumberFormat(language, {
        style: 'currency',
        currency,
      }));
      const { maximumFractionDigits = 2 } = style.resolvedOptions();
      return style.format(minorUnits / 10 ** maximumFractionDigits);
    },
    /** An average of stars: "4.0". */
    rating: (average: number): string =>
      average.toLocaleString(language, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    distance(metres: number): string {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000
        ? withUnit(rounded, 'm')
        : withUnit(number(metres / 1000, metres < 100_000 ? 1 : 0), 'km');
    },
    /** An estimate, in whole minutes and never under one: "1 h 5 min". */
    duration: (seconds: number): string =>
      exactDuration(Math.max(1, Math.round(seconds / 60)) * 60),
    /** "1:05" */
    countdown: (seconds: number): string =>
      `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    time: (instant: string): string => dayjs(instant).format(time),
    date: (instant: string): string => dayjs(instant).format(date),
    dateTime: (instant: string): string =>
      dayjs(instant).format(`${date}${at} ${time}`),
    phone: (e164: string): string =>
      parsePhoneNumberFromString(e164)?.formatInternational() ?? e164,
  };
}

export const formats: Record<Language, Format> = {
  en: createFormat('en'),
  fi: createFormat('fi'),
  lt: createFormat('lt'),
};

export const useFormat = (): Format => formats[useLanguage()];
