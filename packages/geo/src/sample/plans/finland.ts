import {
  districtsOf,
  loadingDock,
  staircase,
  venue,
  type SamplePlan,
} from '../plan';
import { finnishRoads } from './finland-roads';

const nameStems =
  `Koivu/Björk Kuusi/Gran Mänty/Tall Pihlaja/Rönn Haapa/Asp Tammi/Ek
  Vaahtera/Lönn Kataja/En Paju/Vide Leppä/Al Tuomi/Hägg Lehmus/Lind Metsä/Skogs
  Pelto/Åker Niitty/Ängs Kallio/Berg Mäki/Back Harju/Ås Lähde/Käll Puro/Bäck
  Kivi/Sten Hiekka/Sand Mustikka/Blåbärs Puolukka/Lingon Mansikka/Smultron
  Vadelma/Hallon Kanerva/Ljung Apila/Klöver Ruusu/Rosen Kielo/Konvalje Karhu/Björn
  Kettu/Räv Hirvi/Älg Ilves/Lo Orava/Ekorr Joutsen/Svan Kurki/Tran Haukka/Hök
  Tikka/Hackspetts Pääsky/Sval Sepän/Smeds Kalastajan/Fiskar Puutarha/Trädgårds
  Urheilu/Idrotts`.split(/\s+/);

const withEnding = (finnish: string, swedish: string): string[] =>
  nameStems.map(stems => `${stems.replace('/', `${finnish} / `)}${swedish}`);

/** Lokkilahti: a bilingual harbour town, with a village up the motorway. */
export const finnishPlan: SamplePlan = {
  name: 'sample-finland',
  country: 'FI',
  origin: { lat: 60.4, lng: 25.95 },
  demoCity: 'Lokkilahti',
  municipalities: {
    'Lokkilahti / Måsvik':
      '-3300,-2900 3200,-2900 3500,0 3100,3300 0,3700 -3100,3200 -3500,0',
    'Koivukoski / Björkfors': '3500,0 10000,200 10300,4200 5500,4500 3100,3300',
  },
  areas: [
    {
      names: 'Lokkilahti / Måsvik',
      kind: 'town',
      at: '-50,0',
      population: 42_000,
    },
    { names: 'Haukivaara', kind: 'town', at: '2000,16000', population: 18_000 },
    {
      names: 'Koivukoski / Björkfors',
      kind: 'village',
      at: '8480,2600',
      population: 900,
      post: { town: 'Koivukoski', postcode: '90100' },
    },
    ...districtsOf('Lokkilahti', [
      ['Keskusta / Centrum', '00100', '-100,300'],
      ['Punavuori / Rödbergen', '00120', '-450,-450'],
      ['Länsimäki / Västerbacka', '00300', '-1900,500'],
      ['Kallio / Berghäll', '00500', '900,600'],
      ['Pohjola / Norrgård', '00600', '-600,1700'],
      ['Itäranta / Österstrand', '00800', '1600,-300'],
      ['Sahanmäki / Sågbacka', '00880', '1300,2300'],
    ]),
  ],
  river:
    '1100,4500 500,3400 850,2500 600,1800 750,1200 380,700 560,100 620,-400 500,-800 560,-1300',
  waters: [
    [
      '-4500,-400 -3200,-250 -2400,-600 -1700,-1150 -1000,-850 -400,-950 0,-950 600,-950 1300,-750 2000,-1150 2800,-900 3600,-400 4800,-900 5000,-3600 0,-3800 -5000,-3600',
      '-150,-1660 -520,-1750 -450,-2150 0,-2200 350,-2000 150,-1700',
      '-850,-970 -950,-990 -930,-1100 -780,-1110 -750,-1000',
    ],
    ['-1500,2350 -1900,2300 -2100,2700 -1500,3000 -1000,2750 -1150,2400'],
  ],
  roads: finnishRoads,
  suburbs: [
    { along: 'Kehätie', sideStreets: 26 },
    { along: 'Turuntie', sideStreets: 7 },
    { along: 'Hämeentie', sideStreets: 6 },
    { along: 'Teollisuuskatu', sideStreets: 5 },
  ],
  suburbStreetNames: [
    ...withEnding('tie', 'vägen'),
    ...withEnding('kuja', 'gränden'),
    ...withEnding('polku', 'stigen'),
  ],
  irregularPlots: {
    Mannerheimintie: { 15: ['15', '15a'] },
    Siilitie: { 11: ['11', '11a', '11b'] },
    Fleminginkatu: { 12: ['12a', '12b'] },
    Tehtaankatu: { 17: [] },
    'Iso Roobertinkatu': { 6: [] },
    Kauppakatu: { 15: ['15-17'], 17: [] },
  },
  farms: [
    {
      street: 'Koivukoskentie / Björkforsvägen',
      number: '301',
      at: '5500,300',
    },
  ],
  buildings: [
    {
      street: 'Bulevardi',
      number: '20',
      doors: [
        staircase('A', '1-12'),
        staircase('B', '13-24'),
        staircase('C', '25-36'),
      ],
    },
    {
      street: 'Siilitie',
      number: '4',
      doors: [
        staircase('A', '1-9'),
        staircase('B', '10-18'),
        { entrance: 'service' },
      ],
    },
    {
      street: 'Teollisuuskatu',
      number: '14',
      doors: [{ entrance: 'main' }, loadingDock],
    },
  ],
  venues: [
    venue(
      'Lokkilahden asema / Måsviks station',
      { railway: 'station' },
      'Asemakatu',
      '9',
    ),
    venue(
      'Kaupungintalo / Stadshuset',
      { amenity: 'townhall' },
      'Torikatu',
      '2',
    ),
    venue('Lokkimarket', { shop: 'supermarket' }, 'Kauppakatu', '8'),
    venue('Lokkimarket', { shop: 'supermarket' }, 'Siilitie', '20'),
    venue('Kalustetalo Ankkuri', { shop: 'furniture' }, 'Teollisuuskatu', '14'),
    venue('Rautakauppa Vasara', { shop: 'hardware' }, 'Varastotie', '5'),
    venue('Kahvila Majakka', { amenity: 'cafe' }, 'Bulevardi', '7'),
  ],
};
