import type { Finnish } from '../../translation';
import type * as en from '../en';

export const price: Finnish<typeof en.price> = {
  base: 'Perusmaksu',
  distance: 'Matka',
  time: 'Ajoaika',
  vehicle: 'Ajoneuvon koko',
  waiting: 'Odotus',
  total: 'Yhteensä',
  perMinute: '{{rate}}/min',
};
