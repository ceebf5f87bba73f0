import type { Finnish } from '../../translation';
import type * as en from '../en';

export const address: Finnish<typeof en.address> = {
  search: {
    title: 'Reittisi',
    placeholder: {
      pickup: 'Mistä?',
      dropoff: 'Minne?',
    },
    clear: 'Tyhjennä',
    swap: 'Vaihda nouto ja toimitus',
    paste: 'Liitä',
    onMap: 'Kartalta',
    seePrices: 'Näytä hinnat',
    addNumber:
      'Kirjoita talon numero. Jos numeroa ei ole, napauta katua uudelleen ja aseta merkki kartalle.',
    offline:
      'Tallennetut ja viimeisimmät paikat toimivat ilman verkkoa. Haku jatkuu, kun yhteys palaa.',
    sample: 'Tämä on esimerkkikartta. Kokeile jotakin näistä:',
    start: {
      title: 'Kirjoita tai liitä osoite',
      text: 'Katu, kauppa, karttalinkki tai kokonainen viesti käy.',
    },
    nothingFound: {
      title: 'Ei osumia',
      text: 'Tarkista kirjoitusasu, lisää paikkakunta tai valitse paikka kartalta.',
    },
  },
  row: {
    stair: 'rappu {{stair}}',
    flat: 'asunto {{flat}}',
    recent: 'Viimeksi käytetty',
    ignored: 'Ei osumaa: ”{{words}}”',
    tie: 'Yksi useasta sopivasta',
    farOff: 'Kaukana sinusta',
    check: 'Tarkista osoite',
    estimated: 'Arvioitu sijainti',
    unknownNumber: 'Numeroa ei ole kartallamme',
    needsPin: 'Näytä {{address}} kartalta',
  },
  entrance: {
    staircase: 'Ovi',
    main: 'Pääovi',
    service: 'Huolto-ovi',
    dock: 'Lastauslaituri',
  },
  location: {
    pending: 'Haetaan sijaintiasi…',
    denied: 'Sijainnin käyttö on estetty. Kirjoita osoite itse.',
    unavailable: 'Sijaintiasi ei löytynyt. Kirjoita osoite itse.',
  },
  shortLink:
    'Linkki ei kerro paikan sijaintia, emmekä avaa linkkejä. Avaa se itse ja kopioi osoite tai koordinaatit.',
  message: {
    title: 'Osoitteet viestistä',
    field: 'Viesti',
    placeholder: 'Liitä tähän viesti, osoite tai karttalinkki',
    tooLong:
      'Viestissä on yli {{limit}} merkkiä. Jätä vain osa, jossa osoite on.',
    nothingFound: 'Tekstistä ei löytynyt osoitetta.',
    noStop: 'Tekstistä ei löytynyt nouto- eikä toimitusosoitetta.',
    unsure: 'Epävarma, tarkistetaan kartalta',
    others: 'Viestissä myös',
    useAs: { pickup: 'Valitse noudoksi', dropoff: 'Valitse toimitukseksi' },
    why: {
      refused: 'Kirjoittaja kieltää tämän',
      former: 'Entinen osoite',
      corrected: 'Korjattu myöhemmin',
      not_a_stop: 'Vain mainittu',
      extra_stop: 'Kolmas pysähdys, tilauksessa on kaksi',
      alternative: 'Vaihtoehto',
      unexplained: 'Myös mainittu',
    },
    useOne: 'Käytä tätä osoitetta',
    useBoth: 'Käytä näitä osoitteita',
  },
  doubt: {
    between:
      'Numeroa {{number}} ei ole kartallamme. Sijoitimme sen numeroiden {{low}} ja {{high}} väliin. Napauta oven kohtaa kartalla.',
    nearest:
      'Numeroa {{number}} ei ole kartallamme. Merkki on numeron {{nearest}} kohdalla. Napauta oven kohtaa kartalla.',
    unmapped:
      'Osoitetta {{address}}, {{label}} ei ole kartallamme. Jatka siirtämällä merkki ovelle.',
    wide: '{{label}} ei ole tarkka osoite. Siirrä merkki oikealle ovelle.',
    coarseFix:
      'Sijaintisi on vain likimääräinen. Tarkista, että merkki on ovella.',
    tie: 'Hakuusi sopii useampi ovi. Tarkista, että tämä on oikea.',
    partMatch:
      'Tämä ei täysin vastaa kirjoittamaasi. Tarkista, että osoite on oikea.',
    guess:
      'Haulla ”{{words}}” ei löytynyt osumaa, ja tämä on paras arvauksemme. Tarkista, että osoite on oikea.',
    farOff:
      'Tämä osoite on kaukana sinusta, paikkakunnalla {{town}}. Tarkista, että paikkakunta on oikea.',
    other_address:
      'Viestissä mainitaan toinenkin osoite. Tarkista, että tämä on oikea.',
    unclear: 'Osoite jää viestissä epävarmaksi. Varmista se kirjoittajalta.',
    seeOthers: 'Näytä muut',
  },
  details: {
    open: {
      pickup: 'Noudon sijainti ja lisätiedot',
      dropoff: 'Toimituksen sijainti ja lisätiedot',
    },
    howToMove: 'Merkitse ovi vetämällä merkkiä tai napauttamalla karttaa.',
    pickDoor: 'Napauta merkittyä ovea tai muuta kohtaa kartalla.',
    relabelled:
      'Merkki ei ole enää osoitteessa {{address}}, joten osoite vaihtui.',
    keep: 'Säilytä {{address}}',
    unit: 'Rappu, asunto',
    name: 'Yhteyshenkilö',
    approximate: 'Sijainti on likimääräinen',
    phone: 'Yhteyspuhelin',
    phoneInvalid: 'Tarkista puhelinnumero.',
    note: 'Viesti kuljettajalle',
    notePlaceholder: 'Kerros, portti, ovikoodi',
    confirm: {
      pickup: 'Vahvista noutopaikka',
      dropoff: 'Vahvista toimituspaikka',
    },
  },
  saved: {
    title: 'Tallennetut paikat',
    manage: 'Hallitse paikkoja',
    add: 'Tallenna paikka',
    edit: 'Muokkaa paikkaa',
    name: 'Nimi',
    namePlaceholder: 'Koti, varasto, myymälä',
    nameMissing: 'Anna paikalle nimi.',
    recent: 'Viimeisimmät paikat',
    address: 'Osoite',
    changeAddress: 'Vaihda osoite',
    removeRecent: 'Poista {{address}}',
    clearRecent: 'Tyhjennä viimeisimmät paikat',
    none: {
      title: 'Ei vielä tallennettuja paikkoja',
      text: 'Tallenna paikka napauttamalla sitä viimeisimmissä tai tähteä sen lisätiedoissa.',
    },
  },
};
