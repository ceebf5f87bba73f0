import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const address: Lithuanian<typeof en.address> = {
  search: {
    title: 'Jūsų maršrutas',
    placeholder: {
      pickup: 'Iš kur?',
      dropoff: 'Kur vežti?',
    },
    clear: 'Išvalyti',
    swap: 'Sukeisti paėmimą ir pristatymą',
    paste: 'Įklijuoti',
    onMap: 'Žemėlapis',
    seePrices: 'Rodyti kainas',
    addNumber:
      'Įrašykite namo numerį. Jei jo nėra, dar kartą palieskite gatvę ir pažymėkite vietą.',
    offline:
      'Išsaugotos ir neseniai naudotos vietos veikia be interneto. Paieška bus tęsiama atsiradus ryšiui.',
    sample: 'Tai pavyzdinis žemėlapis. Išbandykite vieną iš šių:',
    start: {
      title: 'Įrašykite arba įklijuokite adresą',
      text: 'Tinka gatvė, parduotuvė, žemėlapio nuoroda ar visa žinutė.',
    },
    nothingFound: {
      title: 'Nieko nerasta',
      text: 'Patikrinkite rašybą, pridėkite miestą arba pasirinkite vietą žemėlapyje.',
    },
  },
  row: {
    stair: '{{stair}} laiptinė',
    flat: '{{flat}} butas',
    recent: 'Neseniai',
    ignored: 'Nerasta: „{{words}}“',
    tie: 'Vienas iš kelių tinkamų',
    farOff: 'Toli nuo jūsų',
    check: 'Patikrinkite adresą',
    estimated: 'Apytikslė vieta',
    unknownNumber: 'Numerio nėra mūsų žemėlapyje',
    needsPin: 'Pažymėkite žemėlapyje: {{address}}',
  },
  entrance: {
    staircase: 'Įėjimas',
    main: 'Pagrindinis įėjimas',
    service: 'Tarnybinis įėjimas',
    dock: 'Krovos rampa',
  },
  location: {
    pending: 'Nustatoma jūsų vieta…',
    denied: 'Prieiga prie vietos išjungta. Įrašykite adresą patys.',
    unavailable: 'Nepavyko nustatyti jūsų vietos. Įrašykite adresą patys.',
  },
  shortLink:
    'Nuorodoje nenurodyta vieta, o mes nuorodų neatidarome. Atidarykite ją patys ir nukopijuokite adresą arba koordinates.',
  message: {
    title: 'Adresai iš žinutės',
    field: 'Žinutė',
    placeholder: 'Čia įklijuokite žinutę, adresą ar žemėlapio nuorodą',
    tooLong:
      'Žinutėje daugiau nei {{limit}} simbolių. Palikite tik dalį su adresu.',
    nothingFound: 'Šiame tekste adreso neradome.',
    noStop: 'Šiame tekste neradome nei paėmimo, nei pristatymo adreso.',
    unsure: 'Nesame tikri, reikės patikrinti',
    others: 'Žinutėje taip pat',
    useAs: { pickup: 'Paimti iš čia', dropoff: 'Pristatyti čia' },
    why: {
      refused: 'Siuntėjas jį atmeta',
      former: 'Buvęs adresas',
      corrected: 'Vėliau pataisytas',
      not_a_stop: 'Tik paminėtas',
      extra_stop: 'Trečias sustojimas, o užsakyme jų du',
      alternative: 'Kitas variantas',
      unexplained: 'Taip pat minimas',
    },
    useOne: 'Naudoti šį adresą',
    useBoth: 'Naudoti šiuos adresus',
  },
  doubt: {
    between:
      'Numerio {{number}} nėra mūsų žemėlapyje. Pažymėjome jį tarp {{low}} ir {{high}}. Palieskite durų vietą žemėlapyje.',
    nearest:
      'Numerio {{number}} nėra mūsų žemėlapyje. Žymeklis yra prie numerio {{nearest}}. Palieskite durų vietą žemėlapyje.',
    unmapped:
      'Adreso {{address}}, {{label}} nėra mūsų žemėlapyje. Norėdami tęsti, perkelkite žymeklį prie durų.',
    wide: '{{label}} nėra tikslus adresas. Perkelkite žymeklį prie reikiamų durų.',
    coarseFix: 'Jūsų vieta tik apytikslė. Patikrinkite, ar žymeklis prie durų.',
    tie: 'Jūsų įrašą atitinka kelios durys. Patikrinkite, ar šios tinkamos.',
    partMatch:
      'Ši vieta ne visai atitinka įvestą tekstą. Patikrinkite, ar adresas teisingas.',
    guess:
      'Neradome „{{words}}“, tad tai tik mūsų spėjimas. Patikrinkite, ar adresas teisingas.',
    farOff:
      'Šis adresas toli nuo jūsų: {{town}}. Patikrinkite, ar vietovė teisinga.',
    other_address:
      'Žinutėje minimas ir kitas adresas. Patikrinkite, ar šis teisingas.',
    unclear:
      'Iš žinutės neaišku, ar adresas teisingas. Pasitikslinkite su siuntėju.',
    seeOthers: 'Rodyti kitus',
  },
  details: {
    open: {
      pickup: 'Paėmimo vieta ir informacija',
      dropoff: 'Pristatymo vieta ir informacija',
    },
    howToMove: 'Pažymėkite duris vilkdami žymeklį arba paliesdami žemėlapį.',
    pickDoor: 'Palieskite pažymėtas duris arba kitą žemėlapio vietą.',
    relabelled: 'Žymeklis nebėra adresu {{address}}, todėl adresas pasikeitė.',
    keep: 'Palikti {{address}}',
    unit: 'Laiptinė, butas',
    name: 'Kontakto vardas',
    approximate: 'Vieta apytikslė',
    phone: 'Kontaktinis telefonas',
    phoneInvalid: 'Patikrinkite telefono numerį.',
    note: 'Pastaba vairuotojui',
    notePlaceholder: 'Aukštas, durų kodas',
    confirm: {
      pickup: 'Patvirtinti paėmimo vietą',
      dropoff: 'Patvirtinti pristatymo vietą',
    },
  },
  saved: {
    title: 'Išsaugotos vietos',
    manage: 'Tvarkyti vietas',
    add: 'Išsaugoti vietą',
    edit: 'Keisti išsaugotą vietą',
    name: 'Pavadinimas',
    namePlaceholder: 'Namai, sandėlis, parduotuvė',
    nameMissing: 'Įrašykite vietos pavadinimą.',
    recent: 'Neseniai naudotos vietos',
    address: 'Adresas',
    changeAddress: 'Keisti adresą',
    removeRecent: 'Pašalinti {{address}}',
    clearRecent: 'Išvalyti neseniai naudotas vietas',
    none: {
      title: 'Išsaugotų vietų dar nėra',
      text: 'Norėdami išsaugoti, palieskite neseniai naudotą vietą arba žvaigždutę vietos informacijoje.',
    },
  },
};
