import path from 'node:path';
import type { Findings } from '../findings';
import { RegionError } from '../region-error';
import type { Skipped } from '../report';
import { pointFaults } from './values';

const maxListedLocations = 100;
const systematicFaults = [pointFaults.swapped, pointFaults.projected];

/** One file being read: where its reader puts what it learns, and what it leaves out. */
export class Reading {
  readonly notes: string[] = [];
  readonly #skipped = new Map<string, Skipped>();
  #taken = 0;

  constructor(
    readonly file: string,
    readonly findings: Findings,
    readonly onBytesRead: (bytes: number) => void,
  ) {}

  /** The commonest reason first. */
  get skipped(): Skipped[] {
    return [...this.#skipped.values()].sort((a, b) => b.count - a.count);
  }

  /** Tells the operator something about the file as a whole. */
  note(remark: string): void {
    this.notes.push(`${path.basename(this.file)}: ${remark}`);
  }

  /** Counts an entry, such as line 12, as taken, unless there is a reason why it was not. */
  tally(unit: string, number: number, reason: string | undefined): void {
    if (!reason) {
      this.#taken += 1;
      return;
    }
    const skipped = this.#skipped.get(reason) ?? {
      file: path.basename(this.file),
      reason,
      count: 0,
      locations: [],
    };
    skipped.count += 1;
    if (skipped.count <= maxListedLocations)
      skipped.locations.push(`${unit} ${number}`);
    this.#skipped.set(reason, skipped);
  }

  /** A few bad entries are reported, but a file that is wrong as a whole is refused. */
  assertUsable(): void {
    const [commonest] = this.skipped;
    if (!commonest && this.#taken === 0) this.note('holds no entries.');
    if (!commonest) return;
    const { reason, count, locations } = commonest;
    const isSystematic = systematicFaults.includes(reason);
    if (this.#taken === 0 || (isSystematic && count > this.#taken)) {
      throw new RegionError(
        `${this.file} cannot be used: ${reason}, from ${locations[0]} on.`,
      );
    }
  }
}
