import { countryRoad, link, mainStreet, street, type RoadPlan } from '../plan';

const oneWay = { oneway: 'yes' };
const motorway = { highway: 'motorway', maxspeed: '120', ...oneWay };
const ramp = { highway: 'motorway_link', maxspeed: '60', ...oneWay };
const underground = { tunnel: 'yes', layer: '-1' };

const mainRoads = [
  mainStreet(
    'Rantatie / Strandvägen',
    '-2500,-250 -1600,-700 -700,-740 0,-720 600,-700 1400,-560 2400,-700',
  ),
  mainStreet(
    'Mannerheimintie / Mannerheimvägen',
    '0,-720 -40,0 -150,600 -250,1300 -200,1700 -200,2100 -230,2450 -450,3000',
  ),
  mainStreet(
    'Kehätie / Ringvägen',
    '-1600,-630 -1800,300 -1100,1200 0,1350 1200,1250 1900,400 1750,-620',
  ),
  mainStreet(
    'Hämeentie / Tavastvägen',
    '-80,200 500,300 1100,700 1700,1200 2300,1300',
  ),
  mainStreet(
    'Turuntie / Åbovägen',
    '-125,460 -900,480 -1700,750 -2450,1200 -2450,1800 -2450,2200',
  ),
  countryRoad(
    'Koivukoskentie / Björkforsvägen',
    '2300,1300 3500,1000 4500,1000 5500,1000 7000,1350 8500,1300 8500,1800 8500,2200',
  ),
];

const centre = [
  street(
    'Runeberginkatu / Runebergsgatan',
    '-950,-715 -1080,-200 -960,520 -800,1150',
  ),
  street('Jokikatu / Ågatan', '330,-710 400,-300 300,270 180,800 130,1310'),
  street('Tehtaankatu / Fabriksgatan', '350,-560 -300,-610 -990,-540'),
  street('Bulevardi / Bulevarden', '-30,-220 -500,-330 -1020,-400', {
    highway: 'tertiary',
  }),
  street('Kalevankatu / Kalevagatan', '-45,-70 -500,-170 -1035,-230', oneWay),
  street('Eerikinkatu / Eriksgatan', '-1035,-70 -500,-20 -60,70', oneWay),
  street(
    'Urho Kekkosen katu / Urho Kekkonens gata',
    '-95,290 -500,170 -1015,130',
  ),
  street('Kirkkokatu / Kyrkogatan', '-230,-725 -290,-200 -420,470'),
  street('Koulukatu / Skolgatan', '-480,-730 -540,-300 -620,175'),
  street('Puistokatu / Parkgatan', '-730,-565 -800,-100 -740,490'),
  street(
    'Iso Roobertinkatu / Stora Robertsgatan',
    '-18,-400 -250,-450 -520,-480',
  ),
  street('Aleksanterinkatu / Alexandersgatan', '-30,-220 170,-170 365,-180'),
  street('Kauppakatu / Köpmansgatan', '150,-715 190,-300 110,240'),
  street('Torikatu / Torggatan', '-18,-400 180,-370 370,-390'),
  street('Keskuskatu / Centralgatan', '-55,20 140,40 340,10'),
  street('Asemakatu / Stationsgatan', '-420,470 -480,750 -560,1260'),
  street('Rautatienkatu / Järnvägsgatan', '200,720 -200,720 -550,740 -890,810'),
];

const eastBank = [
  street('Fleminginkatu / Flemingsgatan', '780,-660 760,-200 800,150 720,460'),
  street(
    'Kauppakartanonkatu / Handelshusgatan',
    '770,-250 1250,-130 1810,-160',
  ),
  street('Toinen linja / Andra linjen', '780,20 1000,60 1230,170'),
  street('Viides linja / Femte linjen', '770,230 950,280 1150,400'),
  street('Siilitie / Igelkottsvägen', '1280,-605 1300,-200 1250,200 1020,660'),
];

const motorwayAndTunnel = [
  link(
    '-2450,1885 -1200,1885 600,1885 2000,1885 5000,2385 7500,1885 8500,1885',
    motorway,
  ),
  link(
    '8500,1915 7500,1915 5000,2415 2000,1915 600,1915 -1200,1915 -2450,1915',
    motorway,
  ),
  link('-700,1880 -400,1850 -205,1740', ramp),
  link('-205,1740 0,1850 300,1880', ramp),
  link('300,1920 0,1950 -205,2060', ramp),
  link('-205,2060 -400,1950 -700,1920', ramp),
  link(
    '-1000,330 -300,380 400,130 775,-110',
    { highway: 'primary', maxspeed: '60', ...underground },
    'Keskustatunneli / Centrumtunneln',
  ),
];

const industrialEstate = [
  mainStreet(
    'Teollisuuskatu / Industrigatan',
    '-255,2450 500,2500 1300,2400 1900,2400',
  ),
  street('Varastotie / Lagervägen', '1130,1120 1300,1500 1300,1810'),
  street(
    'Sahaajankatu / Sågaregatan',
    '1300,2030 1330,2200 1290,2420 1350,2750',
  ),
  link('1300,1810 1300,2030', {
    highway: 'residential',
    maxheight: '3',
    ...underground,
  }),
  street('Makasiinipiha / Magasinsgården', '2100,2400 2300,2430 2450,2560'),
  link('1900,2400 2100,2400', { highway: 'residential', maxheight: '2.8' }),
];

const island = [
  street('Satamakatu / Hamngatan', '0,-720 10,-800 -20,-900'),
  street(
    'Linnasaari C / Borgholmen C',
    '-150,-1720 -250,-1900 -100,-2020 100,-1950',
  ),
  link('-20,-900 -150,-1720', {
    route: 'ferry',
    motor_vehicle: 'yes',
    duration: '00:10',
  }),
];

const village = [
  street('Kylätie / Byvägen', '8500,2200 8450,2600 8600,3000 8900,3300'),
  street('Kirkkokatu / Kyrkogatan', '8485,2550 8750,2520 9050,2650'),
  street('Myllytie / Kvarnvägen', '8540,2800 8250,2900 8050,2800'),
];

const cutOffFragment = street('Hylkytie / Vrakvägen', '4400,1100 4550,1105');

export const finnishRoads: RoadPlan[] = [
  ...mainRoads,
  ...centre,
  ...eastBank,
  ...motorwayAndTunnel,
  ...industrialEstate,
  ...island,
  ...village,
  cutOffFragment,
];
