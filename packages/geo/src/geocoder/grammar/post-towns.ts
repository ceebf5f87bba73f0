import { range } from 'es-toolkit';
import { pairs, type PostTowns } from './grammar';

/** Reads `digits:Town` pairs, in which the digits may be a range. */
function postTowns(table: string): PostTowns {
  const towns = new Map(
    pairs(table).flatMap(([digits, town]) => {
      const [first = '', last = first] = digits.split('-');
      return range(Number(first), Number(last) + 1).map(
        start => [String(start).padStart(first.length, '0'), town] as const,
      );
    }),
  );
  return {
    names: new Set(towns.values()),
    townOf: postcode =>
      towns.get(postcode.slice(0, 3)) ?? towns.get(postcode.slice(0, 2)),
  };
}

/** The larger towns. The codes between them are shared by many small ones. */
export const finnishPostTowns = postTowns(`
  00:Helsinki 012-017:Vantaa 020-023|026-029:Espoo 024-025:Kirkkonummi 042:Kerava 044:Järvenpää
  058:Hyvinkää 06:Porvoo 08:Lohja 11:Riihimäki 13:Hämeenlinna 15:Lahti 20:Turku 24:Salo 26:Rauma
  28:Pori 33:Tampere 40:Jyväskylä 45:Kouvola 48:Kotka 50:Mikkeli 53:Lappeenranta 55:Imatra
  57:Savonlinna 60:Seinäjoki 65:Vaasa 67:Kokkola 70:Kuopio 80:Joensuu 87:Kajaani 90:Oulu 94:Kemi
  96:Rovaniemi
`);

/** A town's codes are also those of the villages around it. */
export const lithuanianPostTowns = postTowns(`
  00:Palanga 01-15:Vilnius 17:Šalčininkai 18:Švenčionys 19:Širvintos 20:Ukmergė 21:Trakai
  25:Lentvaris 26:Elektrėnai 27:Grigiškės 28:Utena 29:Anykščiai 30:Ignalina 31:Visaginas 32:Zarasai
  33:Molėtai 35-38:Panevėžys 39:Pasvalys 40:Kupiškis 41:Biržai 42:Rokiškis 44-54:Kaunas 55:Jonava
  56:Kaišiadorys 57-58:Kėdainiai 59:Prienai 60:Raseiniai 62-64:Alytus 65:Varėna 66:Druskininkai
  67:Lazdijai 68-69:Marijampolė 70:Vilkaviškis 71:Šakiai 72-73:Tauragė 74:Jurbarkas 75:Šilalė
  76-81:Šiauliai 82:Radviliškis 83:Pakruojis 84:Joniškis 85:Akmenė 86:Kelmė 87-88:Telšiai
  89:Mažeikiai 90:Plungė 91-96:Klaipėda 97:Kretinga 98:Skuodas 99:Šilutė
`);
