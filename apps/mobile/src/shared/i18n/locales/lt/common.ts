import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const common: Lithuanian<typeof en.common> = {
  back: 'Atgal',
  cancel: 'Atšaukti',
  close: 'Uždaryti',
  done: 'Atlikta',
  open: 'Atidaryti',
  openSettings: 'Atidaryti nustatymus',
  optional: 'Neprivaloma',
  remove: 'Pašalinti',
  retry: 'Bandyti dar kartą',
  save: 'Išsaugoti',
  loading: 'Įkeliama',
  loadFailed: 'Nepavyko įkelti',
  offline: 'Nėra interneto. Patikrinkite ryšį.',
  paused: {
    title: 'Laukiama ryšio',
    text: 'Duomenis įkelsime, kai tik atsiras ryšys.',
  },
  map: 'Žemėlapis',
  mapSources: 'Žemėlapio duomenys',
  sampleMap: 'Pavyzdinis žemėlapis',
  mapUnavailable: 'Ši naršyklė negali parodyti žemėlapio.',
  myLocation: 'Mano vieta',
  pin: 'Žymeklis',
  vehicle: 'Automobilis',
  discard: {
    title: 'Atmesti pakeitimus?',
    confirm: 'Atmesti',
    keep: 'Redaguoti toliau',
  },
  stops: { pickup: 'Paėmimas', dropoff: 'Pristatymas' },
  classes: {
    small_van: 'Mažas furgonas',
    van: 'Furgonas',
    box_truck: 'Sunkvežimis',
  },
};
