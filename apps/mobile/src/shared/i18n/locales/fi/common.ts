import type { Finnish } from '../../translation';
import type * as en from '../en';

export const common: Finnish<typeof en.common> = {
  back: 'Takaisin',
  cancel: 'Peruuta',
  close: 'Sulje',
  done: 'Valmis',
  open: 'Avaa',
  openSettings: 'Avaa asetukset',
  optional: 'Valinnainen',
  remove: 'Poista',
  retry: 'Yritä uudelleen',
  save: 'Tallenna',
  loading: 'Ladataan',
  loadFailed: 'Lataus epäonnistui',
  offline: 'Ei verkkoyhteyttä. Tarkista yhteys.',
  paused: {
    title: 'Odotetaan yhteyttä',
    text: 'Tiedot latautuvat heti, kun yhteys palaa.',
  },
  map: 'Kartta',
  mapSources: 'Kartta-aineistot',
  sampleMap: 'Esimerkkikartta',
  mapUnavailable: 'Tämä selain ei pysty näyttämään karttaa.',
  myLocation: 'Oma sijainti',
  pin: 'Karttamerkki',
  vehicle: 'Ajoneuvo',
  discard: {
    title: 'Hylätäänkö muutokset?',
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
