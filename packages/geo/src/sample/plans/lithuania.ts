import {
  countryRoad,
  districtsOf,
  mainStreet,
  street,
  loadingDock,
  staircase,
  venue,
  type SamplePlan,
} from '../plan';

const mainRoads = [
  mainStreet('Gedimino pr.', '0,0 -600,130 -1300,200 -2200,50'),
  mainStreet('Kalvarijų g.', '0,0 80,500 0,1200 200,2000 100,2600'),
  mainStreet('Savanorių pr.', '0,0 -400,-500 -1000,-1100 -1900,-1600'),
  mainStreet('Vytauto g.', '0,0 600,-200 1300,-600 2100,-700'),
  mainStreet(
    'Žalgirio g.',
    '-1300,175 -1350,1000 -700,1600 300,1650 1200,1300 1450,300 1250,-540',
  ),
  mainStreet(
    'Kauno g.',
    '-1300,175 -1300,-500 -700,-1150 200,-1300 950,-1100 1250,-540',
  ),
  mainStreet('Konstitucijos pr.', '35,950 -500,1050 -1220,960'),
  countryRoad(
    'Beržiškių pl.',
    '-1900,-1600 -3200,-1900 -4500,-2900 -6000,-3100',
  ),
];

const oldTown = [
  street('Pylimo g.', '-560,115 -600,-300 -200,-680 350,-620 590,-230'),
  street('Vilniaus g.', '-300,430 -290,60 -270,-200 0,-360 260,-280 300,-110'),
  street('Pilies g.', '0,0 60,-250 20,-630', { oneway: 'yes' }),
  street('Aušros Vartų g.', '20,-630 130,-900 100,-1240'),
  street('J. Basanavičiaus g.', '-250,-160 -600,-260 -950,-230 -1270,-300'),
  street('Maironio g.', '590,-230 620,100 350,330 50,340'),
  street('Bažnyčios g.', '25,160 250,120 300,-110'),
  street('A. Goštauto g.', '50,340 -300,440 -800,480 -1290,450'),
  street('V. Kudirkos g.', '-800,470 -850,100 -900,-250 -680,-760'),
  street('Dariaus ir Girėno g.', '220,-280 420,-600 700,-1120'),
  street('Vasario 16-osios g.', '-560,115 -540,300 -550,455'),
  street('Užupio g.', '570,60 950,130 1370,60'),
];

const northBank = [
  street('Žirmūnų g.', '35,950 500,1050 750,1450 850,2100'),
  street('Ozo g.', '850,2100 200,2080 -400,2150 -900,2000'),
  street('Kryžiokų Sodų 8-oji g.', '135,2380 400,2400 620,2480'),
  street('Kryžiokų Sodų 9-oji g.', '110,2540 350,2570 560,2660'),
];

const village = [
  street('Vilniaus g.', '-6000,-3100 -6400,-3080 -6900,-3250'),
  street('Malūno g.', '-6300,-3100 -6350,-2850 -6550,-2650'),
  street('Dvaro g.', '-6550,-3150 -6480,-3400 -6550,-3650'),
];

const suburbStreetNames =
  `Liepų Beržų Ąžuolų Klevų Pušų Eglių Sodų Gėlių Mokyklos
  Taikos Laisvės Vilties Ateities Jaunimo Draugystės Saulės Ryto Vakarų Šilo Miško
  Lauko Pievų Kalno Upės Ežero Žvejų Parko Stoties Pramonės Statybininkų Kęstučio
  Birutės Mindaugo Algirdo Žemaitės Trakų Ukmergės Klaipėdos Šiaulių Panevėžio Alyvų
  Kaštonų Vyšnių Obelų Šermukšnių Ievų Rožių Tulpių Ramunių Rugiagėlių Smilgų Dobilų
  Gandrų Gervių Lakštingalų Vieversių Kregždžių Bičių Žalioji Naujoji Ramioji Siauroji
  Tylioji Šaltinio Smėlio Akmenų Gintaro Rasos Vėjo Žiedų Pavasario Rudens Kalvių
  Amatų Sporto Tilto Kranto Slėnio Vingio Lankų Girios Uosių Gluosnių Topolių Kadagių
  Aguonų Žibučių Pakalnės Paupio Piliakalnio`
    .split(/\s+/)
    .map(name => `${name} g.`);

/** Liepiškis: an old town on a river, with a village down the road. */
export const lithuanianPlan: SamplePlan = {
  name: 'sample-lithuania',
  country: 'LT',
  origin: { lat: 55.4, lng: 24.5 },
  demoCity: 'Liepiškis',
  municipalities: {
    Liepiškis:
      '-2900,-2500 300,-2900 2900,-1900 3000,1500 1200,3200 -1800,3000 -3100,800',
    'Liepiškio rajono savivaldybė':
      '-2900,-2500 -3100,800 -7800,0 -8000,-4500 -4000,-4600',
  },
  areas: [
    { names: 'Liepiškis', kind: 'town', at: '0,0', population: 56_000 },
    { names: 'Gandrava', kind: 'town', at: '15000,-9000', population: 21_000 },
    { names: 'Pušynėliai', kind: 'village', at: '-3700,-1500', population: 60 },
    {
      names: 'Beržiškės',
      kind: 'village',
      at: '-6400,-3100',
      population: 1100,
      post: { town: 'Beržiškės', postcode: '27101' },
    },
    ...districtsOf('Liepiškis', [
      ['Senamiestis', '01103', '0,-100'],
      ['Naujamiestis', '03100', '-1200,-600'],
      ['Šnipiškės', '09300', '-600,1200'],
      ['Žirmūnai', '09100', '700,1600'],
      ['Užupis', '01200', '1300,-200'],
    ]),
  ],
  river:
    '-4000,1300 -2700,500 -1800,750 -1000,650 -300,780 300,560 900,750 1700,600 2400,1300 3800,1200',
  waters: [
    ['1900,-1500 1500,-1550 1400,-1950 2000,-2150 2500,-1800 2300,-1450'],
  ],
  roads: [...mainRoads, ...oldTown, ...northBank, ...village],
  suburbs: [
    { along: 'Žalgirio g.', sideStreets: 18 },
    { along: 'Kauno g.', sideStreets: 14 },
    { along: 'Ozo g.', sideStreets: 4 },
  ],
  suburbStreetNames,
  irregularPlots: {
    'Gedimino pr.': { 26: [] },
    'Konstitucijos pr.': { 7: ['7', '7A'] },
    'Žalgirio g.': { 90: ['90', '90A'] },
  },
  farms: [],
  buildings: [
    {
      street: 'Ozo g.',
      number: '18',
      doors: [staircase('1', '1-20'), staircase('2', '21-40')],
    },
    {
      street: 'Savanorių pr.',
      number: '40',
      doors: [{ entrance: 'main' }, loadingDock],
    },
  ],
  venues: [
    venue('Liepiškio stotis', { railway: 'station' }, 'Kauno g.', '60'),
    venue('Rotušė', { amenity: 'townhall' }, 'Pilies g.', '10'),
    venue('Prekybos centras Liepa', { shop: 'mall' }, 'Ozo g.', '25'),
    venue('Baldų namai', { shop: 'furniture' }, 'Savanorių pr.', '40'),
    venue('Kavinė Gandras', { amenity: 'cafe' }, 'Gedimino pr.', '5'),
  ],
};
