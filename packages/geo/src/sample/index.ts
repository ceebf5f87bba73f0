export { encodeOsmPbf, type OsmData, type OsmTags } from './osm-pbf';
export { writeSampleSources } from './write-sources';

/** What a newcomer might try on the sample map. */
export const sampleAddresses = [
  'Bulevardi 12',
  'Siilitie 9',
  'Mannerheimintie 15a B 12',
  'Gedimino pr. 9-12',
  'Ozo g. 25',
];
