import { sumBy } from 'es-toolkit';
import { groupBy } from './collections';
import type { RegionData } from './region';
import { lineCount } from './tables/line-table';

/** A well mapped area has about as many addresses as roads. */
const mostRoadsPerAddress = 10;
/** A town with fewer of the region's addresses is unlikely to be served as a city. */
const cityShare = 0.01;

function townsWithoutBorder({ streets, houses }: RegionData): string[] {
  const outside = streets.filter(
    ({ town, municipality }) => town && !municipality,
  );
  return [...groupBy(outside, ({ town }) => town)]
    .filter(
      ([, own]) =>
        sumBy(own, street => street.houseCount) > houses.lat.length * cityShare,
    )
    .map(([town]) => town)
    .sort();
}

/** What a region lacks that an operator would otherwise learn from customers. */
export function shortfallsOf(region: RegionData): string[] {
  const notes: string[] = [];
  if (
    region.houses.lat.length * mostRoadsPerAddress <
    lineCount(region.roads)
  ) {
    notes.push(
      'The region has hardly any addresses, so searches will find few houses. Put an address register in its folder.',
    );
  }
  const towns = townsWithoutBorder(region);
  if (towns.length > 0 || region.municipalities.length === 0) {
    notes.push(
      `The region has no border for ${towns.join(', ') || 'any city'}. Add municipalities.geojson, or serve a city with "cargo-ride city set --polygon".`,
    );
  }
  return notes;
}
