import { Option } from 'commander';
import { z } from 'zod';
import { parserOf, wholeNumber, type Parser } from '../arguments';

const whole = (min: number, max: number, unit: string): Parser<number> =>
  wholeNumber(min, max, `whole ${unit} from ${min} to ${max}`);

const decimal = (min: number, max: number): Parser<number> =>
  parserOf(
    z
      .string()
      .regex(/^\d+([.,]\d{1,3})?$/)
      .transform(typed => Number(typed.replace(',', '.')))
      .pipe(z.number().min(min).max(max)),
    `a number from ${min} to ${max}, with three decimals at most`,
  );

// These bounds keep the dearest trip within the database's integers.
const fee = whole(0, 100_000, 'cents');
const rate = whole(0, 10_000, 'cents');
const seconds = whole(0, 86_400, 'seconds');

const side = z.coerce.number<string>().int().min(1).max(2000);
const loadSpace = parserOf(
  z
    .string()
    .transform(typed => typed.split(/[x×]/i))
    .pipe(z.tuple([side, side, side]))
    .transform(([length, width, height]) => ({ length, width, height })),
  'length, width and height in centimetres, such as 290x170x185',
);

const timeZone = parserOf(
  z.enum(Intl.supportedValuesOf('timeZone')),
  'an IANA time zone, such as Europe/Vilnius',
);

const option = (flags: string, help: string, parse: Parser<unknown>): Option =>
  new Option(flags, help).argParser(parse);

/** Each is named after its field of `Tariff`. */
export const tariffOptions = [
  option('--base-fare <cents>', 'the start of every fare', fee),
  option('--per-km <cents>', 'for each kilometre', rate),
  option('--per-min <cents>', 'for each minute driven or waited', rate),
  option('--wait-free-sec <seconds>', 'free waiting at the pickup', seconds),
  option(
    '--free-cancel-sec <seconds>',
    'free cancelling after a driver accepts',
    seconds,
  ),
  option(
    '--cancel-fee-accepted <cents>',
    'for cancelling later than that',
    fee,
  ),
  option(
    '--cancel-fee-arrived <cents>',
    'for cancelling once the driver has arrived',
    fee,
  ),
];

export const timeOptions = [
  option(
    '--time-factor <number>',
    'multiplies driving times: 1.1 where traffic is a tenth slower',
    decimal(0.5, 3),
  ),
  option('--time-zone <name>', "where the city's days begin and end", timeZone),
];

/** Each is named after its field of `ClassTerms`. */
export const classOptions = [
  option(
    '--multiplier <number>',
    'multiplies the whole fare',
    decimal(0.1, 10),
  ),
  option('--max-kg <kg>', 'the heaviest load', whole(1, 40_000, 'kilograms')),
  option('--volume-m3 <m3>', 'the volume of the load space', decimal(0.1, 150)),
  option('--load-space-cm <LxWxH>', 'such as 290x170x185', loadSpace),
  option('--pallets <count>', 'EUR pallets that fit', whole(0, 60, 'pallets')),
  new Option('--tail-lift', 'it has a tail lift'),
  new Option('--no-tail-lift', 'it has none'),
  option(
    '--height-m <metres>',
    "the vehicle's height, for routing",
    decimal(1, 4.5),
  ),
  option('--width-m <metres>', 'its width, for routing', decimal(1, 3)),
  option('--length-m <metres>', 'its length, for routing', decimal(2, 25)),
  option(
    '--weight-t <tonnes>',
    'its gross weight, for routing',
    decimal(0.5, 60),
  ),
  option(
    '--top-speed-kmh <km/h>',
    'its top speed, for routing',
    whole(30, 140, 'km/h'),
  ),
];
