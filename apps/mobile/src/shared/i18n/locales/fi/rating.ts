import type { Finnish } from '../../translation';
import type * as en from '../en';

export const rating: Finnish<typeof en.rating> = {
  question: 'Millainen kuljettaja oli?',
  yours: 'Arviosi',
  stars_one: '{{count}} tähti',
  stars_other: '{{count}} tähteä',
  comment: 'Kommentti',
  commentInvalid:
    'Kommentissa on virheellinen merkki. Poista se ja yritä uudelleen.',
  submit: 'Lähetä arvio',
  skip: 'Ei nyt',
  rate: 'Arvioi kuljettaja',
  edit: 'Muokkaa arviota',
  thanks: 'Kiitos! Voit muokata arviota 24 tunnin ajan.',
  queued: 'Arviosi on tallennettu. Lähetämme sen, kun yhteys palaa.',
  tags: {
    on_time: 'Ajoissa',
    careful: 'Huolellinen',
    friendly: 'Ystävällinen',
    helped_carry: 'Auttoi kantamaan',
    late: 'Myöhässä',
    damaged_goods: 'Tavara vaurioitui',
  },
};
