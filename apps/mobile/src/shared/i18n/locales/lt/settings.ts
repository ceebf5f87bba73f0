import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const settings: Lithuanian<typeof en.settings> = {
  title: 'Nustatymai',
  language: 'Kalba',
  savedPlaces: 'Išsaugotos vietos',
  support: 'Skambinti pagalbai',
  privacy: 'Privatumo politika',
  profile: {
    edit: 'Redaguoti profilį',
    name: 'Vardas',
    nameMissing: 'Įveskite vardą, kad vairuotojas žinotų, su kuo susitikti.',
    company: 'Įmonė',
  },
  photo: {
    label: 'Profilio nuotrauka',
    add: 'Pridėti nuotrauką',
    change: 'Keisti nuotrauką',
    remove: 'Pašalinti nuotrauką',
    unreadable: 'Šio failo nepavyko atverti kaip nuotraukos. Pasirinkite kitą.',
    tooLarge: 'Nuotrauka per didelė. Pasirinkite mažesnę.',
  },
  notifications: {
    title: 'Pranešimai',
    about: 'Užsakymų naujienos',
    refused:
      'Šis įrenginys blokuoja mūsų pranešimus. Naujienas vis tiek matysite programėlėje.',
  },
  signOut: {
    action: 'Atsijungti',
    question: 'Atsijungti?',
    consequence:
      'Jūsų duomenys bus pašalinti iš šio telefono. Vėl prisijungę rasite savo užsakymus ir išsaugotas vietas.',
    jobInHand:
      'Vykdote užsakymą. Atsijungę jo nematysite ir negalėsite užbaigti, o klientas nebematys, kur esate.',
    ratingWaiting:
      'Jūsų įvertinimas dar neišsiųstas. Jei atsijungsite dabar, jis dings.',
  },
  deletion: {
    action: 'Ištrinti profilį',
    question: 'Ištrinti jūsų profilį?',
    consequence:
      'Jūsų vardas, telefono numeris, nuotrauka, adresai ir mokėjimo būdai bus ištrinti visam laikui. Apskaitai liks tik užsakymų sumos ir laikai. Jei jūsų numeris užblokuotas, jo maišos kodas liks, kol jis bus atblokuotas.',
  },
};
