import type { Findings } from '../findings';
import { RegionError } from '../region-error';
import type { SkipLog } from '../report';
import { pointFaults } from './values';

/** One file being read, and where its reader puts what it learns. */
export interface Reading {
  file: string;
  findings: Findings;
  skipped: SkipLog;
  /** Tells the operator something about the file as a whole. */
  note: (remark: string) => void;
  onBytesRead: (bytes: number) => void;
}

/** A few bad entries are reported, but a file that is wrong as a whole is refused. */
export function assertUsable(
  { file, skipped, note }: Reading,
  taken: number,
): void {
  const [commonest] = skipped.list();
  if (!commonest && taken === 0) note('holds no entries.');
  if (!commonest) return;
  const { reason, count, locations } = commonest;
  const isSystematic = [pointFaults.swapped, pointFaults.projected].includes(
    reason,
  );
  if (taken === 0 || (isSystematic && count > taken)) {
    throw new RegionError(
      `${file} cannot be used: ${reason}, from ${locations[0]} on.`,
    );
  }
}
