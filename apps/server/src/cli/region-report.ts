import type { BuildReport, Skipped } from '@cargo-ride/geo/region';

const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const describeContents = (report: BuildReport): string =>
  [
    counted(report.addresses, 'address', 'addresses'),
    counted(report.streets, 'street'),
    counted(report.places, 'place'),
    counted(report.municipalities, 'municipality', 'municipalities'),
    counted(report.roads, 'road'),
  ].join(', ');

function describeSkipped(
  { file, reason, count, locations }: Skipped,
  maxLocations: number,
): string {
  const shown = locations.slice(0, maxLocations);
  const more = count > shown.length ? ', ...' : '';
  return `${file}: skipped ${counted(count, 'entry', 'entries')} where ${reason} (${shown.join(', ')}${more}).`;
}

export const describeIgnoredFiles = ({ ignoredFiles }: BuildReport): string[] =>
  ignoredFiles.map(
    file =>
      `${file}: not read. "cargo-ride region add --help" lists the names that files must have.`,
  );

/** What the files held that the region does not, a line for each cause. */
export const describeOmissions = (
  report: BuildReport,
  maxLocations = Infinity,
): string[] => [
  ...(report.duplicates > 0
    ? [
        `Merged ${counted(report.duplicates, 'repeated address', 'repeated addresses')}.`,
      ]
    : []),
  ...report.skipped.map(skipped => describeSkipped(skipped, maxLocations)),
  ...describeIgnoredFiles(report),
  ...(report.notes ?? []),
];
