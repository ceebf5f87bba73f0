import type { Country } from '@cargo-ride/contract';
import { commonest } from './collections';
import { countryAt } from './countries';
import { Findings } from './findings';
import { buildGazetteer } from './gazetteer/build-gazetteer';
import { nameKey } from './gazetteer/spellings';
import { readSource } from './read-source';
import type { Municipality, RegionData, RoadTable } from './region';
import { RegionError } from './region-error';
import type { BuildReport, ProgressTeller } from './report';
import { shortfallsOf } from './shortfalls';
import type { Source } from './source/source';
import { boundsOf, joinBounds } from './tables/bounds';
import { lineCount } from './tables/line-table';

/** How far a typical build has come when each stage starts. */
export const stageStarts = { reconciling: 0.6, routing: 0.8 };

export interface CompiledRegion {
  data: RegionData;
  report: BuildReport;
}

function countryOf(
  { firstVertex, lat, lng }: RoadTable,
  source: Source,
): Country {
  const country = commonest(
    Array.from(firstVertex.subarray(0, -1), row =>
      countryAt({ lat: lat[row]!, lng: lng[row]! }),
    ),
  );
  if (!country) {
    throw new RegionError(
      `The roads of ${source.osmFile} are outside Finland and Lithuania, the countries whose addresses are understood.`,
    );
  }
  return country;
}

function demoCityNamed(wanted: string, municipalities: Municipality[]): string {
  const match = municipalities.find(({ name, altName = name }) =>
    [name, altName].map(nameKey).includes(nameKey(wanted)),
  );
  if (!match) {
    throw new RegionError(
      `region.json lists "${wanted}" in demoCities, but the region has no border of that name. Add it to municipalities.geojson, or leave demoCities out.`,
    );
  }
  return match.name;
}

/** Turns an operator's files into all of a region but its routing graph. */
export async function compileRegion(
  source: Source,
  tell: ProgressTeller = () => {},
): Promise<CompiledRegion> {
  const { settings } = source;
  const findings = new Findings();
  const readings = await readSource(source, findings, (step, fraction) =>
    tell(step, fraction * stageStarts.reconciling),
  );
  const roads = findings.roads.finish();
  if (lineCount(roads) === 0)
    throw new RegionError(
      `${source.osmFile} holds no roads. It may be truncated, or filtered.`,
    );

  tell('Sorting addresses', stageStarts.reconciling);
  const gazetteer = buildGazetteer(findings);
  const { streets, houses, places, municipalities } = gazetteer;
  const data = {
    ...settings,
    ...gazetteer,
    country: settings.country ?? countryOf(roads, source),
    demoCities: settings.demoCities.map(name =>
      demoCityNamed(name, municipalities),
    ),
    bounds: joinBounds(boundsOf(roads), boundsOf(houses)),
    waters: findings.waters.finish(),
    roads,
  };
  return {
    data,
    report: {
      addresses: houses.lat.length,
      duplicates: findings.addresses.length - houses.lat.length,
      streets: streets.length,
      places: places.length,
      municipalities: municipalities.length,
      roads: lineCount(roads),
      skipped: readings.flatMap(({ skipped }) => skipped),
      notes: [...readings.flatMap(({ notes }) => notes), ...shortfallsOf(data)],
      ignoredFiles: source.ignoredFiles,
    },
  };
}
