import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const tabs: Lithuanian<typeof en.tabs> = {
  Home: 'Pradžia',
  Orders: 'Užsakymai',
  Payment: 'Mokėjimas',
  Driver: 'Vairuoti',
  Settings: 'Nustatymai',
};
