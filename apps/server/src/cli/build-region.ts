import {
  ensureRegion,
  type BuildProgress,
  type BuildReport,
  type Region,
  type Skipped,
} from '@cargo-ride/geo/region';
import { Presets, SingleBar } from 'cli-progress';
import { withRegionsLock } from '../core/folder-lock';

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

const describeIgnoredFiles = ({ ignoredFiles }: BuildReport): string[] =>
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

/** `region list` shows more. */
const locationsShown = 10;

interface ProgressDisplay {
  show(progress: BuildProgress): void;
  close(): void;
}

function progressBar(): ProgressDisplay {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {duration_formatted} {step}',
      barsize: 24,
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  return {
    show({ step, fraction }) {
      if (!bar.isActive) bar.start(1, 0, { step });
      bar.update(fraction, { step });
      // A busy step holds up the bar's own timer.
      bar.render();
    },
    close: () => bar.stop(),
  };
}

/** For output that goes to a file: one line a step. */
function progressLog(): ProgressDisplay {
  let shown: string | undefined;
  return {
    show({ step, fraction }) {
      const percent = String(Math.floor(fraction * 100)).padStart(3);
      if (step !== shown) console.error(`${percent}% ${step}`);
      shown = step;
    },
    close() {},
  };
}

/** Loads a region, building it first if its files changed, and says what it holds. */
export async function buildRegionWithProgress(
  source: string,
  regionsDir: string,
): Promise<Region> {
  const display = process.stderr.isTTY ? progressBar() : progressLog();
  const { region, report, built } = await withRegionsLock(
    regionsDir,
    () => ensureRegion({ source, regionsDir, onProgress: display.show }),
    () => display.show({ step: 'Waiting for another build', fraction: 0 }),
  ).finally(display.close);

  const outcome = built ? 'is built' : 'is up to date';
  console.log(`Region ${region.name} ${outcome}: ${describeContents(report)}.`);
  const notes = built
    ? describeOmissions(report, locationsShown)
    : describeIgnoredFiles(report);
  notes.forEach(line => console.log(`  ${line}`));
  return region;
}
