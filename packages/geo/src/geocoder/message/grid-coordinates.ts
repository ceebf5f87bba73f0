import { inRange } from 'es-toolkit';
import proj4 from 'proj4';
import { pattern } from '../grammar/grammar';
import { allMatches } from '../text';
import type { Pin } from './spans';

/** ETRS-TM35FIN and LKS-94, the grids of each country's own map services. Their northings never meet. */
const grids = [
  {
    projection: '+proj=utm +zone=35 +ellps=GRS80',
    south: 6_590_000,
    north: 7_790_000,
  },
  {
    projection: '+proj=tmerc +lon_0=24 +k=0.9998 +x_0=500000 +ellps=GRS80',
    south: 5_970_000,
    north: 6_260_000,
  },
];

const axis = String.raw`\b[nexypi][:= ]{0,3}`;
const metres = String.raw`(?<![\d.])(\d{6,7}(?:\.\d+)?)(?!\d)`;
const gridPair = pattern(
  'g',
  `(?:${axis})?${metres}[,;\\s]{1,3}(${axis})?${metres}`,
);
const gridName = /[ck]oordinat|etrs|tm35|\blks/;

/** Two bare numbers count only alone, or in a text that speaks of coordinates. */
export const findGridCoordinates = (plain: string): Pin[] =>
  allMatches(plain, gridPair).flatMap(
    ({ index, 0: found, 1: first, 2: axisName, 3: second }): Pin | [] => {
      const [easting = 0, northing = 0] = [first, second]
        .map(Number)
        .sort((a, b) => a - b);
      const grid = grids.find(({ south, north }) =>
        inRange(northing, south, north),
      );
      const isMeant =
        axisName || found === plain.trim() || gridName.test(plain);
      if (!grid || !isMeant || easting > 800_000) return [];
      const { x: lng, y: lat } = proj4(grid.projection).inverse({
        x: easting,
        y: northing,
      });
      return { span: [index, index + found.length], point: { lat, lng } };
    },
  );
