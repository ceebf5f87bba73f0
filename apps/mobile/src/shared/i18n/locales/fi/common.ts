import type { Finnish } from '../../translation';
import type * as en from '../en';

export const common: Finnish<typeof en.common> = {
  back: 'Takaisin',
  cancel: 'Peruuta',
  close: 'Sulje',
  done: 'Valmis',
  optional: 'Valinnainen',
  remove: 'Poista',
  retry: 'Yritä uudelleen',
  save: 'Tallenna',
  loading: 'Ladataan',
  loadFailed: 'Lataus epäonnistui',
  offline: 'Ei verkkoyhteyttä. Tarkista yhteys.',
  map: 'Kartta',
  mapUnavailable: 'Tämä selain ei pysty näyttämään karttaa.',
  myLocation: 'Oma sijainti',
  pin: 'Karttamerkki',
  vehicle: 'Ajoneuvo',
  discard: {
    title: 'Hylätäänkö kirjoittamasi teksti?',
    confirm: 'Hylkää',
    keep: 'Jatka muokkaamista',
  },
  stops: { pickup: 'Nouto', dropoff: 'Toimitus' },
  classes: {
    small_van: 'Pieni pakettiauto',
    van: 'Pakettiauto',
    box_truck: 'Kuorma-auto',
  },
};
