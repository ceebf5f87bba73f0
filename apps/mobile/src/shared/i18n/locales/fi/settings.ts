import type { Finnish } from '../../translation';
import type * as en from '../en';

export const settings: Finnish<typeof en.settings> = {
  title: 'Asetukset',
  language: 'Kieli',
  savedPlaces: 'Tallennetut paikat',
  support: 'Soita asiakaspalveluun',
  privacy: 'Tietosuojaseloste',
  profile: {
    edit: 'Muokkaa profiilia',
    name: 'Nimi',
    nameMissing: 'Anna nimesi, jotta kuljettaja tietää, kenet hän tapaa.',
    company: 'Yritys',
  },
  photo: {
    label: 'Profiilikuva',
    add: 'Lisää kuva',
    change: 'Vaihda kuva',
    remove: 'Poista kuva',
    unreadable: 'Tiedostoa ei voi avata kuvana. Valitse toinen.',
    tooLarge: 'Kuva on liian suuri. Valitse pienempi.',
  },
  notifications: {
    title: 'Ilmoitukset',
    about: 'Tilausten tapahtumat',
    refused: 'Laite estää ilmoituksemme. Näet tapahtumat silti sovelluksessa.',
  },
  signOut: {
    action: 'Kirjaudu ulos',
    question: 'Kirjaudutaanko ulos?',
    consequence:
      'Tietosi poistetaan tästä puhelimesta. Tilaukset ja tallennetut paikat palaavat, kun kirjaudut sisään.',
    jobInHand:
      'Sinulla on keikka kesken. Jos kirjaudut ulos, et näe sitä etkä voi viedä sitä loppuun, eikä asiakas näe sijaintiasi.',
    ratingWaiting:
      'Arviotasi ei ole vielä lähetetty. Jos kirjaudut nyt ulos, se katoaa.',
  },
  deletion: {
    action: 'Poista profiili',
    question: 'Poistetaanko profiilisi?',
    consequence:
      'Nimesi, puhelinnumerosi, kuvasi, osoitteesi ja maksutapasi poistetaan pysyvästi. Vain tilausten summat ja ajat säilytetään kirjanpitoa varten. Jos numerosi on estetty, sen tiiviste säilyy, kunnes esto poistetaan.',
  },
};
