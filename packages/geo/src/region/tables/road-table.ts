import type { Point } from '@cargo-ride/contract';
import { mapValues } from 'es-toolkit';
import type { Position } from 'geojson';
import type { RoadTable } from '../region';
import { Column } from './column';
import { LineTableWriter } from './line-table';
import { TextPool } from './text-pool';

export interface Road {
  wayId: number;
  name?: string;
  altName?: string;
  highway: string;
  flags: number;
  maxHeightM: number;
  maxWidthM: number;
  maxLengthM: number;
  maxWeightT: number;
  line: Position[];
}

export class RoadTableWriter {
  readonly #lines = new LineTableWriter();
  readonly #pool = new TextPool();
  readonly #wayId = new Column();
  readonly #name = new Column();
  readonly #altName = new Column();
  readonly #highway = new Column();
  readonly #flags = new Column();
  readonly #maxHeightM = new Column();
  readonly #maxWidthM = new Column();
  readonly #maxLengthM = new Column();
  readonly #maxWeightT = new Column();
  readonly #lights = { lat: new Column(), lng: new Column() };

  addLight({ lat, lng }: Point): void {
    this.#lights.lat.push(lat);
    this.#lights.lng.push(lng);
  }

  add(road: Road): void {
    this.#lines.add(road.line);
    this.#wayId.push(road.wayId);
    this.#name.push(this.#pool.idOf(road.name));
    this.#altName.push(this.#pool.idOf(road.altName));
    this.#highway.push(this.#pool.idOf(road.highway));
    this.#flags.push(road.flags);
    this.#maxHeightM.push(road.maxHeightM);
    this.#maxWidthM.push(road.maxWidthM);
    this.#maxLengthM.push(road.maxLengthM);
    this.#maxWeightT.push(road.maxWeightT);
  }

  finish(): RoadTable {
    return {
      ...this.#lines.finish(),
      wayId: this.#wayId.view(),
      name: new Uint32Array(this.#name.view()),
      altName: new Uint32Array(this.#altName.view()),
      highway: new Uint32Array(this.#highway.view()),
      flags: new Uint16Array(this.#flags.view()),
      maxHeightM: new Float32Array(this.#maxHeightM.view()),
      maxWidthM: new Float32Array(this.#maxWidthM.view()),
      maxLengthM: new Float32Array(this.#maxLengthM.view()),
      maxWeightT: new Float32Array(this.#maxWeightT.view()),
      lights: mapValues(this.#lights, column => column.view()),
      texts: this.#pool.texts,
    };
  }
}
