import type { Finnish } from '../../translation';
import type * as en from '../en';

export const refusals: Finnish<typeof en.refusals> = {
  unreachable:
    'Palvelimeen ei saatu yhteyttä. Tarkista yhteys ja yritä uudelleen.',
  invalid_request:
    'Osa tiedoista on virheellisiä. Tarkista ne ja yritä uudelleen.',
  invalid_photo: 'Kuvaa ei voitu lukea. Valitse toinen kuva.',
  unauthenticated: 'Kirjautumisesi on päättynyt. Kirjaudu uudelleen.',
  wrong_code: 'Koodi on väärä tai vanhentunut. Yritä uudelleen.',
  phone_not_mobile:
    'Koodi lähetetään vain matkapuhelinnumeroon. Anna numero, johon voi lähettää tekstiviestin.',
  phone_country_not_served:
    'Emme lähetä koodeja tähän maahan. Käytä suomalaista tai liettualaista matkapuhelinnumeroa.',
  sms_allowance_spent:
    'Emme juuri nyt voi lähettää lisää koodeja tällaisiin numeroihin. Yritä myöhemmin uudelleen.',
  payment_declined: 'Maksu hylättiin. Valitse toinen maksutapa.',
  account_blocked:
    'Tilaaminen on estetty tältä numerolta. Voit kysyä syytä asiakaspalvelusta, jonka numero on asetuksissa.',
  not_a_driver: 'Kuljettajatila on vain hyväksytyille kuljettajille.',
  not_found: 'Tietoa ei löytynyt. Se on ehkä poistettu.',
  outside_service_area: 'Ei vielä saatavilla täällä',
  same_place: 'Nouto- ja toimituspaikka ovat samat. Vaihda toinen niistä.',
  no_road_access:
    'Perille ei johda tietä. Valitse paikka, johon pääsee autolla.',
  quote_expired: 'Hinta on vanhentunut. Tarkista uusi hinta.',
  quote_used: 'Tämä kuljetus on jo tilattu. Katso tilauksesi.',
  class_unavailable: 'Tämä ajoneuvo ei sovi reitille. Valitse toinen.',
  payment_type_unavailable:
    'Tämä maksutapa ei ole käytössä täällä. Valitse toinen.',
  payment_owed:
    'Sinulla on maksamattomia tilauksia. Maksa ne ensin Maksu-välilehdellä.',
  payer_action_required:
    'Maksua ei vahvistettu. Yritä uudelleen tai valitse toinen maksutapa.',
  payment_method_in_use:
    'Maksutapa on käytössä keskeneräisessä tilauksessa. Poista se tilauksen päätyttyä.',
  idempotency_key_reused:
    'Pyyntö on jo lähetetty eri tiedoilla. Tarkista tilauksesi ennen uutta yritystä.',
  too_many_active_orders:
    'Sinulla on liian monta keskeneräistä tilausta. Odota, että jokin niistä päättyy.',
  too_many_saved_places:
    'Et voi tallentaa enempää paikkoja. Poista ensin jokin niistä.',
  too_many_payment_methods:
    'Et voi lisätä enempää maksutapoja. Poista ensin jokin niistä.',
  active_order:
    'Sinulla on keskeneräinen tilaus. Yritä uudelleen sen päätyttyä.',
  wrong_order_status:
    'Tilauksen tila on muuttunut, joten tämä ei ole enää mahdollista.',
  fee_changed:
    'Peruutusmaksu on muuttunut. Mitään ei veloitettu. Tarkista uusi maksu.',
  already_rated: 'Olet jo arvioinut tämän kuljetuksen.',
  rating_locked: 'Arviota voi muuttaa vain 24 tunnin ajan.',
  offer_gone: 'Keikka ei ole enää tarjolla.',
  too_far_from_pickup:
    'Et ole vielä noutopaikalla. Aja lähemmäs ja yritä uudelleen.',
  too_far_from_dropoff: 'Et näytä olevan toimituspaikalla.',
  payload_too_large:
    'Sisältö on liian suuri lähetettäväksi. Kokeile pienempää.',
  too_many_attempts: 'Liian monta yritystä. Odota hetki ja yritä uudelleen.',
  rate_limited: 'Liian monta pyyntöä. Odota hetki ja yritä uudelleen.',
  internal_error: 'Palvelussa tapahtui virhe. Yritä uudelleen.',
  database_unavailable:
    'Palvelu on hetken poissa käytöstä. Yritä pian uudelleen.',
  payment_unavailable:
    'Kortit ja lompakot eivät juuri nyt toimi. Yritä pian uudelleen tai maksa käteisellä, jos se on tarjolla.',
  sms_unavailable: 'Koodia ei voitu lähettää. Yritä pian uudelleen.',
};
