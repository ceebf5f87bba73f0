import type { Language } from '@cargo-ride/contract';
import dayjs from 'dayjs';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export interface Format {
  money: (minorUnits: number, currency: string) => string;
  number: (value: number, maxDecimals?: number) => string;
  /** An average of stars: "4.0". */
  rating: (average: number) => string;
  distance: (metres: number) => string;
  /** An estimate, in whole minutes and never under one: "1 h 5 min". */
  duration: (seconds: number) => string;
  /** A term of the tariff, to the second: "1 min 30 s". */
  exactDuration: (seconds: number) => string;
  /** "1:05" */
  countdown: (seconds: number) => string;
  time: (instant: string) => string;
  date: (instant: string) => string;
  dateTime: (instant: string) => string;
  phone: (e164: string) => string;
}

const conventions = {
  en: {
    date: 'D MMM YYYY',
    at: ',',
    time: 'HH:mm',
    h: 'h',
    min: 'min',
    s: 's',
  },
  fi: {
    date: 'D.M.YYYY',
    at: ' [klo]',
    time: 'H.mm',
    h: 't',
    min: 'min',
    s: 's',
  },
  lt: {
    date: 'YYYY-MM-DD',
    at: '',
    time: 'HH:mm',
    h: 'val.',
    min: 'min.',
    s: 'sek.',
  },
} satisfies Record<Language, unknown>;

const withUnit = (amount: number | string, unit: string): string =>
  `${amount}\u00a0${unit}`;

export function createFormat(language: Language): Format {
  const { date, at, time, h, min, s } = conventions[language];

  const number: Format['number'] = (value, maximumFractionDigits = 2) =>
    value.toLocaleString(language, { maximumFractionDigits });

  // Making a formatter takes far longer than using one.
  const moneyStyles: Record<string, Intl.NumberFormat> = {};

  const exactDuration: Format['exactDuration'] = seconds => {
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
    money(minorUnits, currency) {
      const style = (moneyStyles[currency] ??= new Intl.NumberFormat(language, {
        style: 'currency',
        currency,
      }));
      const { maximumFractionDigits = 2 } = style.resolvedOptions();
      return style.format(minorUnits / 10 ** maximumFractionDigits);
    },
    rating: average =>
      average.toLocaleString(language, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000
        ? withUnit(rounded, 'm')
        : withUnit(number(metres / 1000, metres < 100_000 ? 1 : 0), 'km');
    },
    duration: seconds =>
      exactDuration(Math.max(1, Math.round(seconds / 60)) * 60),
    countdown: seconds =>
      `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    time: instant => dayjs(instant).format(time),
    date: instant => dayjs(instant).format(date),
    dateTime: instant => dayjs(instant).format(`${date}${at} ${time}`),
    phone: e164 =>
      parsePhoneNumberFromString(e164)?.formatInternational() ?? e164,
  };
}
