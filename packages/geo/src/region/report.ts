/** The entries of one file that were left out for one reason. */
export interface Skipped {
  file: string;
  reason: string;
  count: number;
  /** Where the first of them are: "line 12", "node 3456". */
  locations: string[];
}

export interface BuildReport {
  addresses: number;
  /** Further mentions of those addresses, merged into them. */
  duplicates: number;
  streets: number;
  places: number;
  municipalities: number;
  roads: number;
  skipped: Skipped[];
  /** Unused columns, and what the region lacks. Builds of 0.1.0 have none. */
  notes?: string[];
  /** Files in the folder whose names the builder does not know. */
  ignoredFiles: string[];
}

export interface BuildProgress {
  step: string;
  /** Of the whole build, from 0 to 1. */
  fraction: number;
}

export type ProgressTeller = (step: string, fraction: number) => void;
