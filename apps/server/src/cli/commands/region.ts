import { listRegions, removeRegion } from '@cargo-ride/geo/region';
import { Command } from 'commander';
import { withRegionsLock } from '../../core/folder-lock';
import { readSettings } from '../../core/settings';
import {
  buildRegionWithProgress,
  describeContents,
  describeOmissions,
} from '../build-region';

const filesHelp = `
A folder holds one .osm.pbf file and any of these, in UTF-8 and WGS84:
  open_address.csv.gz     Finland's register (Ryhti), as it is published
  addresses*.csv(.gz)     lon, lat, number, letter, street, street_alt, city, district, postcode
  places.csv              lon, lat, name, name_alt, kind, city, population
  municipalities.geojson  polygons with name and name_alt
  water.geojson           polygons
  region.json             name, country, attribution, demoCities`;

async function add(source: string): Promise<void> {
  await buildRegionWithProgress(source, readSettings().regionsDir);
  console.log('Servers read their regions when they start.');
}

async function list(): Promise<void> {
  const { regionsDir } = readSettings();
  const regions = await listRegions(regionsDir);
  if (regions.length === 0) {
    console.log(
      `${regionsDir} holds no region. Add one with "cargo-ride region add".`,
    );
  }
  for (const { name, country, builtAt, source, report, fault } of regions) {
    console.log(
      [
        `${name} (${country}): ${describeContents(report)}.`,
        `Built at ${builtAt} from ${source}`,
        ...(fault ? [fault] : []),
        ...describeOmissions(report),
      ].join('\n  '),
    );
  }
}

async function remove(name: string): Promise<void> {
  const { regionsDir } = readSettings();
  await withRegionsLock(regionsDir, () => removeRegion(regionsDir, name));
  console.log(
    `Region ${name} is removed. Restart any server that had loaded it.`,
  );
}

export function regionCommand(): Command {
  const region = new Command('region').description(
    'manage the maps that serve searches and routes on',
  );
  region
    .command('add')
    .description('build a region, or replace the one of the same name')
    .argument('<path>', 'a region folder or an .osm.pbf file')
    .addHelpText('after', filesHelp)
    .action(add);
  region.command('list').description('list the built regions').action(list);
  region
    .command('remove')
    .description('delete a built region, but not the files it was built from')
    .argument('<name>', 'as "region list" shows it')
    .action(remove);
  return region;
}
