import type { LngLat } from '../../routing/lng-lat';
import { finnishPlan } from '../plans/finland';
import { lithuanianPlan } from '../plans/lithuania';
import { drawMap, findHouse } from '../sample-map';

const finland = drawMap(finnishPlan);
const lithuania = drawMap(lithuanianPlan);
const houses = [...finland.houses, ...lithuania.houses];

const toPoint = ([lng, lat]: LngLat) => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

/** A house of the sample, fit to pass as a `Stop`, a `Door` or a `Point`. */
export function sampleDoor(street: string, number: string, town?: string) {
  const inTown = houses.filter(house => !town || house.town === town);
  const { position } = findHouse(inTown, street, number);
  return { ...toPoint(position), street, address: `${street} ${number}` };
}

const pin = (spot: string, map = finland) => toPoint(map.terrain.locate(spot));
const pinnedStop = (spot: string) => ({ ...pin(spot), address: 'Dropped pin' });

export const sampleFacts = {
  centres: {
    lokkilahti: pin('-50,0'),
    koivukoski: pin('8480,2600'),
    liepiskis: pin('0,0', lithuania),
  },
  trips: {
    /** Both cross a river, and are open to every class. */
    finnish: {
      pickup: sampleDoor('Bulevardi', '12'),
      dropoff: sampleDoor('Siilitie', '9'),
    },
    lithuanian: {
      pickup: sampleDoor('Gedimino pr.', '9'),
      dropoff: sampleDoor('Ozo g.', '25'),
    },
    /** The short way is 3 m high. */
    underpass: {
      pickup: sampleDoor('Varastotie', '25'),
      dropoff: sampleDoor('Sahaajankatu', '5'),
    },
    /** Kalevankatu is driven towards its higher numbers. */
    againstOneWay: {
      pickup: sampleDoor('Kalevankatu', '10'),
      dropoff: sampleDoor('Kalevankatu', '2'),
    },
    /** By the motorway, to a village outside every demo city. */
    outOfTown: {
      pickup: sampleDoor('Mannerheimintie', '60'),
      dropoff: sampleDoor('Kirkkokatu', '5', 'Koivukoski'),
    },
  },
  stops: {
    /** Its only way in is 2.8 m high. */
    lowYard: sampleDoor('Makasiinipiha', '15'),
    /** Has a street, and a car ferry to it. */
    island: sampleDoor('Linnasaari C', '1'),
    /** No roads, and under 100 m of water from the shore. */
    nearIslet: pinnedStop('-850,-1020'),
    /** On a road that joins no other, 100 m from Koivukoskentie. */
    onCutOffRoad: sampleDoor('Hylkytie', '3'),
    /** About 750 m over land from its road. */
    farm: sampleDoor('Koivukoskentie', '301'),
    /** Over 5 km from any road. */
    wilderness: pinnedStop('0,10000'),
    /** Nearest to the motorway, and within 150 m of Varastotie. */
    besideMotorway: pinnedStop('1220,1870'),
    /** Right above the tunnel, and within 150 m of a street. */
    aboveTunnel: pinnedStop('-600,337'),
  },
};
