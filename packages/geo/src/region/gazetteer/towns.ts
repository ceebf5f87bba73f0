import type { Point } from '@cargo-ride/contract';
import { deburr, memoize, once } from 'es-toolkit';
import { finnishNominatives } from '../../geocoder/grammar/finnish-cases';
import { AreaIndex } from '../area-index';
import { commonest, groupBy } from '../collections';
import { countryAt } from '../countries';
import type { AddressMention, Border, Findings } from '../findings';
import type { NamedPlace } from '../region';
import { indexPoints, type NearestFinder } from './point-index';
import {
  type Settlement,
  type Village,
  villageAt,
  villagesOf,
} from './settlements';
import { nameKey, unifySpellings } from './spellings';

const votingNeighbours = 5;
const nextDoorM = 500;
const neighbourhoodM = 3000;
const countrysideM = 30_000;

/** A Lithuanian municipality holds many towns, and is no part of their addresses. */
const isTownName = (name: string): boolean => !/ sav(ivaldybė|\.)$/.test(name);

/** The town whose official name this is: Helsinki for "Helsingin kaupunki". */
function townOfOfficialName(name: string, towns: string[]): string | undefined {
  const plain = (text: string): string => deburr(text).toLowerCase();
  const genitive = /^(.+n) (?:kaupunki|kunta)$/i.exec(name)?.[1];
  if (!genitive) return undefined;
  const nominatives = finnishNominatives(plain(genitive));
  return towns.find(town => nominatives.includes(plain(town)));
}

/** Maps what sources call a town, in any case or language, to its main name. */
function mainNames({
  addresses,
  places,
  borders,
}: Findings): Map<string | undefined, string> {
  const towns = [...borders, ...places.filter(({ kind }) => kind === 'town')];
  const spellings = unifySpellings([
    ...towns.map(({ name }) => name),
    ...[...addresses, ...places].map(({ town }) => town),
  ]);
  const translations = new Map(
    towns.map(({ name, altName }) => [
      altName && nameKey(altName),
      spellings.get(name),
    ]),
  );
  for (const { name } of towns) translations.delete(nameKey(name));
  const townNames = towns.map(({ name }) => spellings.get(name)!);
  return new Map(
    [...spellings].map(([given, best]) => [
      given,
      translations.get(nameKey(best)) ??
        townOfOfficialName(best, townNames) ??
        best,
    ]),
  );
}

/** Decides which town a thing is in. */
export class Towns {
  readonly #mainNames: Map<string | undefined, string>;
  readonly borders: AreaIndex<Border>;
  readonly #municipalityAt: (point: Point) => string | undefined;
  readonly #municipalities: Set<string | undefined>;
  /** In Lithuania an address names its village, and many villages share a name. */
  readonly villages: Map<string, Village[]>;
  readonly #settlementsOfTown = memoize((town: string) =>
    memoize((municipality?: string): Settlement => ({ town, municipality })),
  );
  readonly #bordered: Set<string | undefined>;
  /** Built only if some address names no town. */
  readonly #tagged: () => NearestFinder<AddressMention>;
  readonly #settlements: NearestFinder<NamedPlace>;

  constructor(findings: Findings) {
    const { addresses, places, borders } = findings;
    this.#mainNames = mainNames(findings);
    this.borders = new AreaIndex(borders, ({ border }) => border);
    const municipal = borders.filter(({ isSettlement }) => !isSettlement);
    const municipalities = new AreaIndex(municipal, ({ border }) => border);
    this.#municipalityAt = point =>
      this.mainName(municipalities.at(point)?.name);
    this.#municipalities = new Set(
      municipal.map(({ name }) => this.mainName(name)),
    );
    this.villages = this.#villagesAmong(addresses);
    this.#bordered = new Set(borders.map(({ name }) => this.mainName(name)));
    this.#tagged = once(() =>
      indexPoints(addresses.filter(({ town }) => town)),
    );
    this.#settlements = indexPoints(
      places.filter(({ kind }) => kind === 'town' || kind === 'village'),
    );
  }

  mainName(name?: string): string | undefined {
    return this.#mainNames.get(name);
  }

  /** The same object for all that lies in one town or village. */
  settlementAt(point: Point, town = ''): Settlement {
    if (this.#municipalities.has(town))
      return this.#settlementsOfTown(town)(town);
    return (
      villageAt(point, this.villages.get(town) ?? [], this.#municipalityAt) ??
      this.#settlementsOfTown(town)(this.#municipalityAt(point))
    );
  }

  /** Its own tag, else the border around it, else its neighbours', else the nearest settlement. */
  of(thing: Point & { town?: string }): string | undefined {
    return (
      this.mainName(thing.town) ??
      this.#byBorder(thing) ??
      this.#byNeighbours(thing, nextDoorM) ??
      this.#byNeighbours(thing, neighbourhoodM) ??
      this.#settlements(thing, 1, countrysideM)[0]?.name ??
      this.#byNeighbours(thing, countrysideM)
    );
  }

  ofPlace(place: NamedPlace): string | undefined {
    const own = this.mainName(place.town);
    if (own || place.kind === 'town') return own;
    return place.kind === 'village'
      ? this.mainName(this.borders.at(place)?.name)
      : this.of(place);
  }

  /** Roads run far from any town, so theirs is never guessed from afar. */
  ofRoad(point: Point): string | undefined {
    const enclosing = this.#byBorder(point);
    if (enclosing) return enclosing;
    const nextDoor = this.#byNeighbours(point, nextDoorM);
    return this.#bordered.has(nextDoor) ? undefined : nextDoor;
  }

  #villagesAmong(addresses: AddressMention[]): Map<string, Village[]> {
    const villages = new Map<string, Village[]>();
    const byTown = groupBy(addresses, ({ town }) => this.mainName(town));
    for (const [town, houses] of byTown) {
      if (!town || this.#municipalities.has(town)) continue;
      if (countryAt(houses[0]!) === 'LT')
        villages.set(town, villagesOf(town, houses, this.#municipalityAt));
    }
    return villages;
  }

  #byBorder(point: Point): string | undefined {
    const name = this.mainName(this.borders.at(point)?.name);
    if (!name || isTownName(name)) return name;
    return this.#byNeighbours(point, nextDoorM) ?? name;
  }

  #byNeighbours(point: Point, withinM: number): string | undefined {
    const neighbours = this.#tagged()(point, votingNeighbours, withinM);
    return commonest(neighbours.map(({ town }) => this.mainName(town)));
  }
}
