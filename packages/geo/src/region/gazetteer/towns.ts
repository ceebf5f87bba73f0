import type { Point } from '@cargo-ride/contract';
import { once } from 'es-toolkit';
import { AreaIndex } from '../area-index';
import { commonest } from '../collections';
import type { AddressMention, Border, Findings } from '../findings';
import type { NamedPlace } from '../region';
import { indexPoints, type NearestFinder } from './point-index';
import { nameKey, unifySpellings } from './spellings';

const votingNeighbours = 5;
const nextDoorM = 500;
const neighbourhoodM = 3000;
const countrysideM = 30_000;

/** A Lithuanian municipality holds many towns, and is no part of their addresses. */
const isTownName = (name: string): boolean => !/ sav(ivaldybė|\.)$/.test(name);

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
  return new Map(
    [...spellings].map(([given, best]) => [
      given,
      translations.get(nameKey(best)) ?? best,
    ]),
  );
}

/** Decides which town a thing is in. */
export class Towns {
  readonly #mainNames: Map<string | undefined, string>;
  readonly #borders: AreaIndex<Border>;
  readonly #municipalities: AreaIndex<Border>;
  readonly #bordered: Set<string | undefined>;
  /** Built only if some address names no town. */
  readonly #tagged: () => NearestFinder<AddressMention>;
  readonly #settlements: NearestFinder<NamedPlace>;

  constructor(findings: Findings) {
    const { addresses, places, borders } = findings;
    this.#mainNames = mainNames(findings);
    this.#borders = new AreaIndex(borders, ({ border }) => border);
    this.#municipalities = new AreaIndex(
      borders.filter(({ isSettlement }) => !isSettlement),
      ({ border }) => border,
    );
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

  borderAround(point: Point): Border | undefined {
    return this.#borders.at(point);
  }

  municipalityOf(point: Point): string | undefined {
    return this.mainName(this.#municipalities.at(point)?.name);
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
      ? this.mainName(this.#borders.at(place)?.name)
      : this.of(place);
  }

  /** Roads run far from any town, so theirs is never guessed from afar. */
  ofRoad(point: Point): string | undefined {
    const enclosing = this.#byBorder(point);
    if (enclosing) return enclosing;
    const nextDoor = this.#byNeighbours(point, nextDoorM);
    return this.#bordered.has(nextDoor) ? undefined : nextDoor;
  }

  #byBorder(point: Point): string | undefined {
    const name = this.mainName(this.#borders.at(point)?.name);
    if (!name || isTownName(name)) return name;
    return this.#byNeighbours(point, nextDoorM) ?? name;
  }

  #byNeighbours(point: Point, withinM: number): string | undefined {
    const neighbours = this.#tagged()(point, votingNeighbours, withinM);
    return commonest(neighbours.map(({ town }) => this.mainName(town)));
  }
}
