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
    paypal: 'Yhdistä PayPal',
  },
  empty: {
    title: 'Ei vielä maksutapoja',
    add: 'Lisää maksutapa nyt, niin tilaat yhdellä napautuksella.',
    cashOnly: 'Toistaiseksi maksat kuljettajalle käteisellä.',
  },
  payer: {
    title: 'Hyväksy selaimessa',
    text: 'Viimeistele maksusivulla, niin jatkamme tästä.',
    open: 'Avaa sivu',
    check: 'Olen hyväksynyt',
  },
  owed: {
    open: 'Aiemmasta tilauksesta on maksamatta {{sum}}.',
    withThisTrip: 'Kuljettaja perii lisäksi aiemman velkasi, {{sum}}.',
    underWay:
      'Maksamatta on {{sum}}. Nykyisen kuljetuksesi kuljettaja perii sen.',
    blocks:
      'Aiemmista tilauksista on maksamatta {{sum}}. Maksa se, niin voit taas tilata.',
    blocksUnpayable:
      'Aiemmista tilauksista on maksamatta {{sum}}. Sovi maksusta asiakaspalvelun kanssa, niin voit taas tilata. Numero on asetuksissa.',
    stays:
      'Maksamatta on {{sum}}. Velka ja puhelinnumerosi tiiviste säilyvät, kunnes velka maksetaan tai mitätöidään.',
    pay: 'Maksa nyt',
    paying: 'Maksetaan…',
    payWith: 'Maksa {{sum}}',
  },
  page: {
    number: 'Kortin numero',
    expiry: 'Voimassaoloaika',
    cvv: 'Turvakoodi',
    terms:
      'PayPal säilyttää kortin tiedot. Veloitamme kortilta tilaamasi kuljetukset sekä mahdolliset odotus- ja peruutusmaksut.',
    save: 'Tallenna kortti',
    hold: 'Teemme katevarauksen ({{sum}}) ja veloitamme vain lopullisen hinnan.',
    cancel: 'Peruuta',
    done: 'Kiitos',
    cancelled: 'Peruutettu',
    back: 'Takaisin sovellukseen',
    checkCard: 'Tarkista kortin numero, voimassaoloaika ja turvakoodi.',
    failed: 'Se ei onnistunut. Yritä uudelleen tai valitse toinen maksutapa.',
    unavailable:
      'Tätä maksutapaa ei voi nyt käyttää täällä. Valitse sovelluksessa toinen.',
  },
};
