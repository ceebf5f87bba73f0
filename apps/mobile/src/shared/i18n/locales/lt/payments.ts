import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const payments: Lithuanian<typeof en.payments> = {
  title: 'Mokėjimo būdai',
  payWith: 'Mokėjimo būdas',
  addMethod: 'Pridėti mokėjimo būdą',
  default: 'Numatytasis',
  makeDefault: 'Nustatyti numatytuoju',
  cashIn: 'Priimami šiame mieste: {{city}}',
  types: {
    card: 'Kortelė',
    apple_pay: 'Apple Pay',
    paypal: 'PayPal',
    cash: 'Grynieji',
  },
  add: {
    card: 'Pridėti kortelę',
    apple_pay: 'Pridėti „Apple Pay“',
    paypal: 'Susieti „PayPal“',
  },
  empty: {
    title: 'Mokėjimo būdų dar nėra',
    add: 'Pridėkite dabar ir užsisakysite vienu palietimu.',
    cashOnly: 'Kol kas vairuotojui mokama grynaisiais.',
  },
  standIn: {
    card: 'Tai demonstracinis kortelės formos pakaitalas. Pasirinkite bandomąją kortelę. Pinigai nenuskaitomi.',
    apple_pay:
      'Tai demonstracinis „Apple Pay“ pakaitalas. Piniginė neatidaroma, pinigai nenuskaitomi.',
    paypal:
      'Tai demonstracinis „PayPal“ pakaitalas. Paskyra nesusiejama, pinigai nenuskaitomi.',
    accepted: 'Visada priimama',
    declined: 'Visada atmetama',
    approve: 'Patvirtinti',
  },
};
