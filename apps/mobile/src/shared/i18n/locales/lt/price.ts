import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const price: Lithuanian<typeof en.price> = {
  base: 'Bazinis mokestis',
  distance: 'Atstumas',
  time: 'Trukmė',
  vehicle: 'Automobilio dydis',
  waiting: 'Laukimas',
  total: 'Iš viso',
  perMinute: '{{rate}}/min.',
};
