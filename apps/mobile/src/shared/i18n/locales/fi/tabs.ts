import type { Finnish } from '../../translation';
import type * as en from '../en';

export const tabs: Finnish<typeof en.tabs> = {
  Home: 'Koti',
  Orders: 'Tilaukset',
  Payment: 'Maksu',
  Driver: 'Kuljettaja',
  Settings: 'Asetukset',
};
