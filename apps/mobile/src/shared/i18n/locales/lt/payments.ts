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
    paypal: 'Susieti „PayPal“',
  },
  empty: {
    title: 'Mokėjimo būdų dar nėra',
    add: 'Pridėkite dabar ir užsisakysite vienu palietimu.',
    cashOnly: 'Kol kas vairuotojui mokama grynaisiais.',
  },
  payer: {
    title: 'Patvirtinkite naršyklėje',
    text: 'Užbaikite mokėjimo puslapyje, ir tęsime nuo čia.',
    open: 'Atidaryti puslapį',
    check: 'Jau patvirtinau',
  },
  owed: {
    open: 'Už ankstesnį užsakymą nesumokėta {{sum}}.',
    withThisTrip: 'Vairuotojas paims ir jūsų {{sum}} skolą.',
    underWay:
      'Nesumokėta {{sum}}. Šią sumą paims dabartinės kelionės vairuotojas.',
    blocks:
      'Už ankstesnius užsakymus nesumokėta {{sum}}. Sumokėkite, kad vėl galėtumėte užsakyti.',
    blocksUnpayable:
      'Už ankstesnius užsakymus nesumokėta {{sum}}. Kad vėl galėtumėte užsakyti, susisiekite su pagalba. Numerį rasite nustatymuose.',
    stays:
      'Nesumokėta {{sum}}. Skola ir jūsų telefono numerio maišos kodas liks, kol skola bus sumokėta arba nurašyta.',
    pay: 'Mokėti dabar',
    paying: 'Mokama…',
    payWith: 'Sumokėti {{sum}}',
  },
  page: {
    number: 'Kortelės numeris',
    expiry: 'Galiojimo data',
    cvv: 'Saugos kodas',
    terms:
      'Kortelės duomenis saugo „PayPal“. Iš jos nuskaitysime už jūsų užsakytas keliones, taip pat laukimo ar atšaukimo mokesčius.',
    save: 'Išsaugoti kortelę',
    hold: 'Rezervuosime {{sum}}, o nuskaitysime tik galutinę kainą.',
    cancel: 'Atšaukti',
    done: 'Ačiū',
    cancelled: 'Atšaukta',
    back: 'Grįžti į programėlę',
    checkCard: 'Patikrinkite kortelės numerį, galiojimo datą ir saugos kodą.',
    failed:
      'Nepavyko. Bandykite dar kartą arba pasirinkite kitą mokėjimo būdą.',
    unavailable:
      'Šio mokėjimo būdo čia dabar naudoti negalima. Programėlėje pasirinkite kitą.',
  },
};
