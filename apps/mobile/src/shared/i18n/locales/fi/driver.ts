import type { Finnish } from '../../translation';
import type * as en from '../en';

export const driver: Finnish<typeof en.driver> = {
  title: 'Kuljettajatila',
  online: 'Ajossa',
  waiting: 'Odotetaan keikkoja',
  resting: 'Kytke päälle, niin saat keikkoja',
  reconnecting: 'Yhdistetään uudelleen… Keikat ja sijaintisi eivät nyt välity.',
  location: {
    sharing: 'Sijaintisi jaetaan, kun olet ajossa tai keikalla.',
    denied: 'Salli sijainnin käyttö, jotta voit saada keikkoja.',
    unavailable: 'Sijaintiasi ei löydy. Tarkista, että paikannus on päällä.',
    openSettings: 'Avaa asetukset',
    simulated: 'Simuloitu sijainti',
    simulatedHint: 'Vain demossa: auto ajaa itse',
  },
  offer: {
    title: 'Uusi keikka',
    toPickup: '{{distance}} noutopaikalle',
    trip: 'Matka {{distance}} · {{duration}}',
    accept: 'Hyväksy',
    decline: 'Hylkää',
  },
  tasks: {
    arrived: 'Aja noutopaikalle',
    picked_up: 'Lastaa tavarat',
    delivered: 'Aja toimituspaikalle',
    cash_received: 'Ota vastaan {{amount}} käteisenä',
    goods_returned: 'Tilaus peruutettiin. Palauta tavarat.',
  },
  steps: {
    arrived: 'Saavuin',
    picked_up: 'Noudettu',
    delivered: 'Toimitettu',
    cash_received: 'Käteinen saatu',
    goods_returned: 'Palautettu',
    cancel: 'Peruuta keikka',
  },
  job: {
    navigate: 'Navigoi',
    noNavigationApp: 'Navigointisovellusta ei löytynyt.',
    call: 'Soita numeroon {{phone}}',
    cancelTitle: 'Peruutetaanko keikka?',
    cancelText: 'Tilaus päättyy, eikä asiakas maksa mitään.',
    keep: 'Jatka keikkaa',
    cancelled: 'Keikka peruutettiin',
    done: 'Keikka on valmis ja näkyy ansioissasi.',
  },
  earnings: {
    title: 'Ansiot',
    trip: 'Kuljetus, {{distance}}',
    emptyTitle: 'Ei vielä ansioita',
    emptyText: 'Aloita ajo ja vie keikka perille, niin se näkyy täällä.',
  },
};
