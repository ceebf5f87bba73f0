import type { Finnish } from '../../translation';
import type * as en from '../en';

export const payments: Finnish<typeof en.payments> = {
  title: 'Maksutavat',
  payWith: 'Maksutapa',
  addMethod: 'Lisää maksutapa',
  default: 'Oletus',
  makeDefault: 'Aseta oletukseksi',
  cashIn: 'Käytössä kaupungissa: {{city}}',
  types: {
    card: 'Kortti',
    apple_pay: 'Apple Pay',
    paypal: 'PayPal',
    cash: 'Käteinen',
  },
  add: {
    card: 'Lisää kortti',
    apple_pay: 'Lisää Apple Pay',
    paypal: 'Yhdistä PayPal',
  },
  empty: {
    title: 'Ei vielä maksutapoja',
    add: 'Lisää maksutapa nyt, niin tilaat yhdellä napautuksella.',
    cashOnly: 'Toistaiseksi maksat kuljettajalle käteisellä.',
  },
  standIn: {
    card: 'Tämä on korttilomakkeen demoversio. Valitse testikortti. Rahaa ei liiku.',
    apple_pay:
      'Tämä demo jäljittelee Apple Payta. Lompakkoa ei avata, eikä rahaa liiku.',
    paypal:
      'Tämä demo jäljittelee PayPalia. Tiliä ei yhdistetä, eikä rahaa liiku.',
    accepted: 'Hyväksytään aina',
    declined: 'Hylätään aina',
    approve: 'Hyväksy',
  },
};
