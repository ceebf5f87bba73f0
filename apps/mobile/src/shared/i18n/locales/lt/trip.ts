import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const trip: Lithuanian<typeof en.trip> = {
  matching:
    'Siūlome užsakymą artimiausiems vairuotojams. Atšaukti galite nemokamai.',
  eta: { accepted: 'Atvyks po {{time}}', picked_up: 'Liko {{time}}' },
  reconnecting: 'Jungiamasi iš naujo…',
  lastKnownPosition: 'Jungiamasi iš naujo… Rodoma paskutinė žinoma vieta.',
  retry: 'Bandyti dar kartą',
  retryHint:
    'Atsiprašome. Bandykite dar kartą ir gausite naują to paties maršruto kainą.',
  silent: 'Jau 5 minutes nėra ryšio su vairuotoju. Galite atšaukti nemokamai.',
  silentHint:
    'Nutrūko ryšys su vairuotoju. Bandykite dar kartą ir gausite naują to paties maršruto kainą.',
  goodsAboard:
    'Užsakymas atšauktas jau paėmus krovinį. Dėl jo grąžinimo susitarkite su pagalbos tarnyba.',
  complete: 'Pervežimas baigtas',
  cancel: {
    title: 'Atšaukti užsakymą?',
    free: 'Nemokamai',
    noCharge: 'Mokėti nereikės.',
    charged: 'Mokestį nuskaitysime šiam užsakymui pasirinktu mokėjimo būdu.',
    owed: 'Pasirinkote mokėti grynaisiais, todėl mokestį reikės sumokėti vėliau.',
    confirmFree: 'Atšaukti nemokamai',
    confirmFee: 'Atšaukti ir sumokėti {{amount}}',
    keep: 'Neatšaukti',
  },
};
