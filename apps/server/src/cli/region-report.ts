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

function describeSkipped({ file, reason, count, locations }: Skipped): string {
  const more = count > locations.length ? ', ...' : '';
  return `${file}: skipped ${counted(count, 'entry', 'entries')} where ${reason} (${locations.join(', ')}${more}).`;
}

/** What the files held that the region does not, a line for each cause. */
export const describeOmissions = ({ duplicates, skipped, ignoredFiles }: BuildReport): string[] => [
  ...(duplicates > 0 ? [`Merged ${counted(duplicates, 'repeated address', 'repeated addresses')}.`] : []),
  ...skipped.map(describeSkipped),
  ...ignoredFiles.map(
    file => `${file}: not read. "cargo-ride region add --help" lists the names that files must have.`,
  ),
];
