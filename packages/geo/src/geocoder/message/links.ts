import { unescape } from 'node:querystring';
import type { SearchResult } from '@cargo-ride/contract';
import { pattern, words } from '../grammar/grammar';

type Notice = Pick<SearchResult, 'notice'>;

const sites =
  words(`google.*/maps maps.google. goo.gl/ g.co/ g.page/ share.google/ maps.apple
  openstreetmap.org osm.org osmand.net/ omaps.app/ waze.com bing.com/maps binged.it here.com her.is/ yandex.*/maps mapy.*/ w3w.co what3words.com
  maps.lt regia.lt/map maanmittauslaitos.fi/ paikkatietoikkuna.fi/ kartta.hel.fi/ reittiopas.hsl.fi/ fonecta.fi/kartat
  bit.ly/ tinyurl.com/ t.co/ t.ly/ is.gd/ urly.fi/`).join('|');
const mapSites = sites.replaceAll('.', '\\.').replaceAll('*', '[a-z.]{2,6}');
const mapLink = pattern(
  'i',
  `(?<![a-z-])(?:${mapSites})|^(?:geo|waze|maps|comgooglemaps):`,
);
const anyLink = pattern(
  'gi',
  String.raw`(?<![\w@-])(?:[a-z]{4,13}://|www\.|geo:[-\d.,]{3,50}\?|(?:[a-z]{1,8}\.){0,2}(?:${mapSites}))`,
  String.raw`[^\s<>]*[^\s<>.,;!?)]`,
);

const degrees = String.raw`-?\d{1,3}\.\d+`;
const lat = `(?<lat>${degrees})`;
const lng = `(?<lng>${degrees})`;
const gridMetres = String.raw`\d{6,7}(?:\.\d+)?`;
const pairAfter = (lead: string, separator = ', ?'): RegExp =>
  pattern('i', lead, lat, separator, lng);
const parameter = (names: string): RegExp =>
  pattern('i', `[?&#](?:${names})=(?:ll\\.)?(?!place[._])([^&#]+)`);

// Each captures `lat` and `lng`, a grid's `x` and `y`, or else one piece of text.
const origins = [
  parameter('saddr|origin|source|from'),
  /\/dir\/([^/@?]+)\/[^/@?]/,
  /[?&]route=([^;&]+);/,
  pairAfter('/reitti/[^/]*::'),
];
const destinations = [
  parameter('daddr|destination|to'),
  /\/dir\/(?:[^/@?]*\/){1,9}(?!data=)([^/@?]+)/,
  /[?&]route=[^;&]*;([^&#]+)/,
  pairAfter('/reitti/[^/]*/[^/]*::'),
];
/** A link's marker comes before the middle of its view, which may be streets away. */
const places = [
  pattern('', `^.{0,20}yandex.*(?:[?&]pt|point])=${lng},${lat}`),
  pattern('', `^.{0,20}yandex.*[?&]ll=${lng},${lat}`),
  pairAfter('^.*!3d', '!4d'),
  pairAfter('[?&]m?lat=', '&m?(?:lon|lng)='),
  pairAfter('[?&#](?:q|query|coordinate|latlng|pin)=(?:loc:)? ?'),
  pairAfter(String.raw`\b(?:point|pos)\.`, '_'),
  pairAfter('/(?:place|search|l)/'),
  /\/place\/(\d+°[^/]+)/,
  pairAfter('(?:[?&]ll=|^geo:(?!0))'),
  parameter('address|q|query|where1'),
  pairAfter('(?:/@|[?&](?:sll|center|map|viewpoint)=)'),
  pairAfter('[?&]cp=', '~'),
  pairAfter(String.raw`#(?:map=)?[\d.]{1,5}/`, '/'),
  pattern('', `[?&](?:x|lon)=${lng}&(?:y|lat)=${lat}`),
  pattern('', `=(?<x>${gridMetres})(?:[;,_]|&[ney]=)(?<y>${gridMetres})`),
  /\/maps\/(?:place|search)\/(?!data=)([^/@?]+)/,
];

function firstCapture(link: string, patterns: RegExp[]): string | undefined {
  const match = patterns.map(each => each.exec(link)).find(Boolean);
  const pair = match?.groups;
  if (!pair) return match?.[1];
  return pair.lat ? `geo:${pair.lat},${pair.lng}` : `x ${pair.x} y ${pair.y}`;
}

function inWords(encodedLink: string): string | undefined {
  const link = unescape(
    encodedLink.replaceAll('+', ' ').replaceAll('&amp;', '&'),
  );
  const origin = firstCapture(link, origins);
  const destination = firstCapture(link, destinations);
  return origin && destination
    ? `from ${origin} to ${destination}`
    : (destination ?? firstCapture(link, places));
}

/**
 * Replaces each map link with the coordinates or address that it holds, and
 * drops other links. Nothing is fetched, so a short link gets only a notice.
 */
export function spellOutLinks(written: string): Notice & { text: string } {
  let notice: Notice['notice'];
  const text = written.replace(anyLink, link => {
    if (!mapLink.test(link)) return '';
    const place = inWords(link);
    if (!place) notice = 'short_link';
    return place ?? '';
  });
  return { text, notice };
}
