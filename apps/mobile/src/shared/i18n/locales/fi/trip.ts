import type { Finnish } from '../../translation';
import type * as en from '../en';

export const trip: Finnish<typeof en.trip> = {
  matching:
    'Tarjoamme kuljetusta lähimmille kuljettajille. Peruuttaminen on maksutonta.',
  eta: { accepted: '{{time}} päässä', picked_up: 'Vielä {{time}}' },
  reconnecting: 'Yhdistetään uudelleen…',
  lastKnownPosition:
    'Yhdistetään uudelleen… Kartalla näkyy viimeisin tunnettu sijainti.',
  retry: 'Yritä uudelleen',
  retryHint:
    'Pahoittelemme. Yritä uudelleen, niin saat samalle reitille uuden hinnan.',
  silent:
    'Kuljettajaan ei ole saatu yhteyttä 5 minuuttiin. Voit peruuttaa maksutta.',
  silentHint:
    'Yhteys kuljettajaan katkesi. Yritä uudelleen, niin saat samalle reitille uuden hinnan.',
  goodsAboard:
    'Tavarasi olivat kyydissä, kun tilaus peruutettiin. Sovi palautuksesta asiakaspalvelun kanssa.',
  complete: 'Kuljetus on perillä',
  cancel: {
    title: 'Peruutetaanko tilaus?',
    free: 'Maksuton',
    noCharge: 'Sinulta ei veloiteta mitään.',
    charged: 'Maksu veloitetaan tilaukselle valitulla maksutavalla.',
    owed: 'Maksutapasi on käteinen, joten peruutusmaksu peritään myöhemmin.',
    confirmFree: 'Peruuta maksutta',
    confirmFee: 'Peruuta ja maksa {{amount}}',
    keep: 'Säilytä tilaus',
  },
};
