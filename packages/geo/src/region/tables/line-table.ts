import type { Position } from 'geojson';
import type { LineTable } from '../region';
import { type Bounds, boundsOf } from './bounds';
import { Column } from './column';

export class LineTableWriter {
  readonly #firstVertex = [0];
  readonly #lat = new Column();
  readonly #lng = new Column();

  get count(): number {
    return this.#firstVertex.length - 1;
  }

  add(line: Position[]): void {
    for (const position of line) {
      this.#lng.push(position[0]!);
      this.#lat.push(position[1]!);
    }
    this.#firstVertex.push(this.#lat.length);
  }

  finish(): LineTable {
    return {
      firstVertex: new Uint32Array(this.#firstVertex),
      lat: this.#lat.view(),
      lng: this.#lng.view(),
    };
  }
}

export const lineCount = (table: LineTable): number =>
  table.firstVertex.length - 1;

export function lineAt(
  { firstVertex, lat, lng }: LineTable,
  line: number,
): Position[] {
  const positions: Position[] = [];
  for (let row = firstVertex[line]!; row < firstVertex[line + 1]!; row++) {
    positions.push([lng[row]!, lat[row]!]);
  }
  return positions;
}

export const lineBounds = (table: LineTable, line: number): Bounds =>
  boundsOf(table, table.firstVertex[line], table.firstVertex[line + 1]);
