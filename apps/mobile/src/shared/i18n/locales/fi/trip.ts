import type { Finnish } from '../../translation';
import type * as en from '../en';

export const trip: Finnish<typeof en.trip> = {
  matching: 'Kysymme lähimmiltä kuljettajilta. Peruuttaminen on maksutonta.',
  eta: 'Vielä {{time}}',
  waiting: 'Odotus on maksutonta {{free}}, sen jälkeen {{rate}} minuutilta.',
  reconnecting: 'Yhdistetään uudelleen…',
  lastKnownPosition:
    'Yhdistetään uudelleen… Kartalla näkyy viimeisin tunnettu sijainti.',
  retry: 'Yritä uudelleen',
  retryHint:
    'Pahoittelemme. Yritä uudelleen, niin saat samalle reitille uuden hinnan.',
  complete: 'Kuljetus on perillä',
  cancel: {
    title: 'Peruutetaanko tilaus?',
    free: 'Maksuton',
    noCharge: 'Sinulta ei veloiteta mitään.',
    charged: 'Maksu veloitetaan tilauksen maksutavalta.',
    owed: 'Tilaus maksetaan käteisellä, joten maksu peritään myöhemmin.',
    confirmFree: 'Peruuta maksutta',
    confirmFee: 'Peruuta ja maksa {{amount}}',
    keep: 'Pidä tilaus',
  },
};
