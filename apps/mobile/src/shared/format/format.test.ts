import { formats } from './format';

const { en, fi, lt } = formats;
const morning = new Date(2026, 2, 5, 9, 7).toISOString();

it.each([
  ['€28.50', en.money(2850, 'EUR')],
  ['28,50 €', fi.money(2850, 'EUR')],
  ['1 028,05 €', lt.money(102805, 'EUR')],
  ['¥2,850', en.money(2850, 'JPY')],
  ['4,0', fi.rating(4)],
  ['4.7', en.rating(14 / 3)],
  ['340 m', en.distance(337)],
  ['1 km', en.distance(996)],
  ['9,7 km', fi.distance(9712)],
  ['178 km', lt.distance(178_400)],
  ['1 min', en.duration(0)],
  ['1 h', en.duration(3590)],
  ['2 t 5 min', fi.duration(7500)],
  ['1 min. 30 sek.', lt.exactDuration(90)],
  ['0 min', en.exactDuration(0)],
  ['1:05', en.countdown(65)],
  ['5 Mar 2026, 09:07', en.dateTime(morning)],
  ['5.3.2026 klo 9.07', fi.dateTime(morning)],
  ['2026-03-05 09:07', lt.dateTime(morning)],
  ['+370 612 34567', fi.phone('+37061234567')],
])('writes %s', (expected, written) => {
  expect(written.replace(/\s/g, ' ')).toBe(expected);
});
