import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const refusals: Lithuanian<typeof en.refusals> = {
  unreachable:
    'Nepavyko pasiekti serverio. Patikrinkite ryšį ir bandykite dar kartą.',
  invalid_request:
    'Kai kurie duomenys netinkami. Patikrinkite juos ir bandykite dar kartą.',
  invalid_photo: 'Nepavyko nuskaityti nuotraukos. Pasirinkite kitą.',
  unauthenticated: 'Prisijungimas nebegalioja. Prisijunkite iš naujo.',
  wrong_code: 'Kodas neteisingas arba nebegalioja. Bandykite dar kartą.',
  phone_not_mobile:
    'Kodus siunčiame tik mobiliaisiais numeriais. Įveskite numerį, kuris gali gauti SMS.',
  phone_country_not_served:
    'Į šią šalį kodų nesiunčiame. Naudokite Lietuvos arba Suomijos mobilųjį numerį.',
  sms_allowance_spent:
    'Šiuo metu nebegalime siųsti kodų tokiais numeriais. Bandykite vėliau.',
  payment_declined: 'Mokėjimas atmestas. Pasirinkite kitą mokėjimo būdą.',
  account_blocked:
    'Šiam numeriui užsakymai užblokuoti. Dėl priežasties kreipkitės į klientų aptarnavimą: numerį rasite nustatymuose.',
  not_a_driver: 'Vairuotojo režimas skirtas tik patvirtintiems vairuotojams.',
  not_found: 'Įrašo rasti nepavyko. Galbūt jis pašalintas.',
  outside_service_area: 'Čia paslauga dar neteikiama',
  same_place: 'Paėmimo ir pristatymo vietos sutampa. Pakeiskite vieną iš jų.',
  no_road_access:
    'Ten neveda joks kelias. Pasirinkite automobiliu pasiekiamą vietą.',
  quote_expired: 'Ši kaina nebegalioja. Peržiūrėkite naują.',
  quote_used: 'Šis pervežimas jau užsakytas. Peržiūrėkite savo užsakymus.',
  class_unavailable: 'Šis automobilis maršrutui netinka. Pasirinkite kitą.',
  payment_type_unavailable:
    'Šis mokėjimo būdas čia negalimas. Pasirinkite kitą.',
  payment_owed:
    'Turite neapmokėtų užsakymų. Pirmiausia sumokėkite skiltyje „Mokėjimas“.',
  payer_action_required:
    'Mokėjimas nepatvirtintas. Bandykite dar kartą arba pasirinkite kitą būdą.',
  payment_method_in_use:
    'Šis būdas naudojamas vykdomam užsakymui. Pašalinkite jį užsakymui pasibaigus.',
  idempotency_key_reused:
    'Užklausa jau išsiųsta su kitais duomenimis. Prieš kartodami peržiūrėkite užsakymus.',
  too_many_active_orders:
    'Turite per daug vykdomų užsakymų. Palaukite, kol kuris nors baigsis.',
  too_many_saved_places:
    'Daugiau vietų išsaugoti negalima. Pirmiausia kurią nors pašalinkite.',
  too_many_payment_methods:
    'Daugiau mokėjimo būdų pridėti negalima. Pirmiausia kurį nors pašalinkite.',
  active_order: 'Turite vykdomą užsakymą. Bandykite dar kartą jam pasibaigus.',
  wrong_order_status:
    'Užsakymo būsena pasikeitė, todėl to padaryti nebegalima.',
  fee_changed:
    'Atšaukimo mokestis pasikeitė. Pinigai nenuskaityti. Peržiūrėkite naują mokestį.',
  already_rated: 'Šį pervežimą jau įvertinote.',
  rating_locked: 'Įvertinimą galima keisti tik 24 valandas.',
  offer_gone: 'Šis pasiūlymas nebegalioja.',
  too_far_from_pickup:
    'Dar nesate paėmimo vietoje. Privažiuokite arčiau ir bandykite dar kartą.',
  too_far_from_dropoff: 'Panašu, kad nesate pristatymo vietoje.',
  payload_too_large: 'Turinys per didelis. Pabandykite siųsti mažesnį.',
  too_many_attempts: 'Per daug bandymų. Palaukite ir bandykite dar kartą.',
  rate_limited: 'Per daug užklausų. Palaukite ir bandykite dar kartą.',
  internal_error: 'Įvyko sistemos klaida. Bandykite dar kartą.',
  database_unavailable:
    'Paslauga laikinai neveikia. Netrukus bandykite dar kartą.',
  payment_unavailable:
    'Kortelės ir piniginės šiuo metu neveikia. Netrukus bandykite dar kartą arba mokėkite grynaisiais, jei galima.',
  sms_unavailable: 'Nepavyko išsiųsti kodo. Netrukus bandykite dar kartą.',
};
