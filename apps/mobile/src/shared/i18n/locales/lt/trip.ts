import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const trip: Lithuanian<typeof en.trip> = {
  matching:
    'Siūlome užsakymą artimiausiems vairuotojams. Atšaukti galite nemokamai.',
  eta: 'Liko {{time}}',
  waiting: '{{free}} laukiama nemokamai, vėliau – {{rate}} už minutę.',
  reconnecting: 'Jungiamasi iš naujo…',
  lastKnownPosition: 'Jungiamasi iš naujo… Rodoma paskutinė žinoma vieta.',
  retry: 'Bandyti dar kartą',
  retryHint:
    'Atsiprašome. Bandykite dar kartą ir gausite naują to paties maršruto kainą.',
  complete: 'Pervežimas baigtas',
  cancel: {
    title: 'Atšaukti užsakymą?',
    free: 'Nemokamai',
    noCharge: 'Mokėti nereikės.',
    charged: 'Mokestis bus nuskaitytas užsakymui pasirinktu būdu.',
    owed: 'Pasirinkote mokėti grynaisiais, todėl mokestį reikės sumokėti vėliau.',
    confirmFree: 'Atšaukti nemokamai',
    confirmFee: 'Atšaukti ir mokėti {{amount}}',
    keep: 'Palikti užsakymą',
  },
};
