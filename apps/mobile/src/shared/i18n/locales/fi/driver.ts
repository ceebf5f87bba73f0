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
    denied:
      'Salli sijainnin käyttö, jotta voit saada keikkoja ja kuitata saapumisen.',
    unavailable: 'Sijaintiasi ei löydy. Tarkista, että paikannus on päällä.',
    approximate:
      'Sijaintisi on vain likimääräinen. Salli tarkka sijainti ja siirry avoimelle paikalle.',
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
    unanswered:
      'Vastausta ei tullut. Jos kuittaus meni perille, keikka etenee yhteyden palattua.',
    withDebts: 'Kuljetus {{fare}} ja aiemmin maksamatta {{debts}}',
    askWhereTo: 'Vie tavarat takaisin noutopaikalle, ellei tuki neuvo muuta.',
    approximate: 'Karttamerkki on likimääräinen. Luota osoitteeseen.',
    corrected: {
      pickup: 'Asiakas muutti noudon tietoja',
      dropoff: 'Asiakas muutti toimituksen tietoja',
    },
    cancelTitle: 'Peruutetaanko keikka?',
    cancelText: 'Tilaus päättyy, eikä asiakas maksa mitään.',
    keep: 'Jatka keikkaa',
    cancelled: 'Keikka peruutettiin',
    done: 'Keikka on valmis ja näkyy ansioissasi.',
  },
  afar: {
    title: 'Etkö ole toimituspaikalla?',
    text: 'Emme näe sinua perillä. Vahvistus päättää kuljetuksen ja veloittaa asiakasta, ja tuki näkee, että se tehtiin muualta.',
    confirm: 'Tavarat on luovutettu',
    notYet: 'Ei vielä',
  },
  problem: {
    title: 'Ilmoita ongelmasta',
    aboardText:
      'Asiakas ja tuki saavat tiedon. Pidä tavarat kyydissä, kunnes jatkosta on sovittu.',
    unpaidText: 'Summa jää asiakkaan velaksi, ja voit ottaa seuraavan keikan.',
    nobody_there: 'Paikalla ei ole ketään',
    no_cash: 'Kukaan ei maksa',
    reported:
      'Ilmoitus on lähetetty. Pidä tavarat kyydissä, kunnes jatkosta on sovittu.',
    leftOwed: 'Ilmoitettu. Summa näkyy ansioissasi, kun asiakas maksaa.',
  },
  earnings: {
    title: 'Ansiot',
    trip: 'Kuljetus, {{distance}}',
    emptyTitle: 'Ei vielä ansioita',
    emptyText: 'Aloita ajo ja vie keikka perille, niin se näkyy täällä.',
  },
};
