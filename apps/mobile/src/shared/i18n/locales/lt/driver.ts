import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const driver: Lithuanian<typeof en.driver> = {
  title: 'Vairuotojo režimas',
  online: 'Priimu užsakymus',
  waiting: 'Laukiama pasiūlymų',
  resting: 'Įjunkite, kad gautumėte pasiūlymų',
  reconnecting:
    'Jungiamasi iš naujo… Pasiūlymai ir jūsų vieta kol kas neperduodami.',
  location: {
    sharing: 'Jūsų vieta bendrinama, kol priimate ar vykdote užsakymus.',
    denied:
      'Kad gautumėte pasiūlymų ir pažymėtumėte atvykimą, leiskite nustatyti jūsų vietą.',
    unavailable:
      'Nepavyksta nustatyti jūsų vietos. Patikrinkite, ar įjungtas vietos nustatymas.',
    approximate:
      'Jūsų vieta tik apytikslė. Leiskite nustatyti tikslią vietą ir išvažiuokite į atvirą erdvę.',
    simulated: 'Imituojama vieta',
    simulatedHint: 'Tik demonstracijai: furgonas važiuoja pats',
  },
  offer: {
    title: 'Naujas pasiūlymas',
    toPickup: '{{distance}} iki paėmimo vietos',
    trip: 'Maršrutas {{distance}} · {{duration}}',
    accept: 'Priimti',
    decline: 'Atmesti',
  },
  tasks: {
    arrived: 'Važiuokite paimti krovinio',
    picked_up: 'Pakraukite krovinį',
    delivered: 'Vežkite į pristatymo vietą',
    cash_received: 'Paimkite {{amount}} grynaisiais',
    goods_returned: 'Užsakymas atšauktas. Grąžinkite krovinį.',
  },
  steps: {
    arrived: 'Atvykau',
    picked_up: 'Paimta',
    delivered: 'Pristatyta',
    cash_received: 'Grynieji gauti',
    goods_returned: 'Grąžinta',
    cancel: 'Atšaukti užsakymą',
  },
  job: {
    navigate: 'Navigacija',
    noNavigationApp: 'Navigacijos programėlės nerasta.',
    call: 'Skambinti {{phone}}',
    unanswered:
      'Atsakymo negauta. Jei veiksmas pavyko, užsakymas atsinaujins atsiradus ryšiui.',
    withDebts: 'Pervežimas {{fare}} ir ankstesnė skola {{debts}}',
    askWhereTo:
      'Grąžinkite krovinį į paėmimo vietą, nebent pagalbos tarnyba nurodys kitaip.',
    approximate: 'Žymeklio vieta apytikslė. Vadovaukitės adresu.',
    corrected: {
      pickup: 'Klientas pakeitė paėmimo duomenis',
      dropoff: 'Klientas pakeitė pristatymo duomenis',
    },
    cancelTitle: 'Atšaukti šį užsakymą?',
    cancelText: 'Užsakymas bus nutrauktas, o klientas nieko nemokės.',
    keep: 'Tęsti užsakymą',
    cancelled: 'Užsakymas atšauktas',
    done: 'Užsakymas įvykdytas ir įtrauktas į uždarbį.',
  },
  afar: {
    title: 'Nesate pristatymo vietoje?',
    text: 'Ten jūsų nematome. Patvirtinus pervežimas bus baigtas ir apmokestintas, o pagalbos tarnyba matys, kad tai padaryta iš kitur.',
    confirm: 'Krovinys perduotas',
    notYet: 'Dar ne',
  },
  problem: {
    title: 'Pranešti apie problemą',
    aboardText:
      'Pranešime klientui ir pagalbos tarnybai. Saugokite krovinį, kol susitarsite, ką daryti.',
    unpaidText: 'Klientas liks skolingas, o jūs galėsite imtis kito užsakymo.',
    nobody_there: 'Nieko nėra',
    no_cash: 'Niekas nemoka',
    reported:
      'Pranešimas išsiųstas. Saugokite krovinį, kol susitarsite, ką daryti.',
    leftOwed: 'Pranešta. Suma bus įtraukta į uždarbį, kai klientas sumokės.',
  },
  earnings: {
    title: 'Uždarbis',
    trip: 'Pervežimas, {{distance}}',
    emptyTitle: 'Uždarbio dar nėra',
    emptyText: 'Priimkite ir įvykdykite užsakymą – jis atsiras čia.',
  },
};
