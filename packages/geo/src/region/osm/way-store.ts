import { sortedIndex } from 'es-toolkit/compat';
import type { Position } from 'geojson';
import { Column } from '../tables/column';
import type { OsmNode } from './pbf-file';

/** OpenStreetMap's own precision, at which degrees fit 32 bits. */
const unitsPerDegree = 1e7;
const absent = 2 ** 31 - 1;

/** Makes a node's position equal to that of the corner which it is in a way. */
export const asStored = (degrees: number): number =>
  Math.round(degrees * unitsPerDegree) / unitsPerDegree;

/** The positions of a chosen few of an extract's nodes. */
class NodePositions {
  readonly #ids: Float64Array;
  readonly #lng: Int32Array;
  readonly #lat: Int32Array;
  #cursor: number;

  constructor(ids: Float64Array) {
    this.#ids = ids.toSorted();
    this.#lng = new Int32Array(ids.length);
    this.#lat = new Int32Array(ids.length).fill(absent);
    this.#cursor = ids.length;
  }

  offer({ id, lat, lon }: OsmNode): void {
    while (this.#cursor > 0 && this.#ids[this.#cursor - 1]! >= id)
      this.#cursor -= 1;
    if (this.#ids[this.#cursor] !== id) return;
    this.#lng[this.#cursor] = Math.round(lon * unitsPerDegree);
    this.#lat[this.#cursor] = Math.round(lat * unitsPerDegree);
  }

  positionOf(id: number): Position | undefined {
    const row = sortedIndex(this.#ids, id);
    if (this.#lat[row] === absent) return undefined;
    return [this.#lng[row]! / unitsPerDegree, this.#lat[row]! / unitsPerDegree];
  }
}

/** The shapes of chosen ways. Add every way first, then offer the nodes by falling id. */
export class WayStore {
  readonly #refs = new Column();
  readonly #firstRef = [0];
  #nodes?: NodePositions;

  /** Returns the way's number in this store. */
  add(nodeIds: number[]): number {
    for (const id of nodeIds) this.#refs.push(id);
    return this.#firstRef.push(this.#refs.length) - 2;
  }

  offer(node: OsmNode): void {
    this.#nodes ??= new NodePositions(this.#refs.view());
    this.#nodes.offer(node);
  }

  nodeIdsOf(way: number): number[] {
    return Array.from(
      this.#refs.view(this.#firstRef[way], this.#firstRef[way + 1]),
    );
  }

  /** One line, or several where the extract's edge cut nodes out of the way. */
  linesOf(way: number): Position[][] {
    const lines: Position[][] = [[]];
    for (const id of this.nodeIdsOf(way)) {
      const position = this.#nodes?.positionOf(id);
      if (position) lines.at(-1)!.push(position);
      else lines.push([]);
    }
    return lines.filter(line => line.length > 1);
  }
}
