import { unescape } from 'node:querystring';
import type { SearchResult } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';

const mapSites = String.raw`google\.[a-z.]{2,6}/maps|maps\.google\.|goo\.gl/|g\.co/|g\.page/|share\.google/|maps\.apple|openstreetmap\.org|osm\.org|waze\.com|bing\.com/maps|binged\.it|here\.com|her\.is/|maps\.lt|w3w\.co|what3words\.com`;
const shorteners = String.raw`bit\.ly/|tinyurl\.com/|t\.co/|t\.ly/|is\.gd/`;
const mapLink = pattern('i', String.raw`(?<![a-z-])(?:${mapSites}|${shorteners})|^(?:geo|waze|maps|comgooglemaps):`);
const anyLink = pattern(
  'gi',
  String.raw`\b(?:[a-z]{4,13}://|www\.|geo:[-\d.,]{3,50}\?|(?:[a-z]{1,8}\.){0,2}(?:${mapSites}|${shorteners}))`,
  String.raw`[^\s<>]*[^\s<>.,;!?)]`,
);

const degrees = String.raw`(-?\d{1,3}\.\d+)`;
const pairAfter = (lead: string, separator = ', ?'): RegExp => pattern('i', lead, degrees, separator, degrees);
const parameter = (names: string): RegExp => pattern('i', `[?&](?:${names})=(?:ll\\.)?(?!place[._])([^&#]+)`);

// Each captures a latitude and a longitude, or else one piece of text.
const origins = [parameter('saddr|origin|source|from'), /\/dir\/([^/@?]+)\/[^/@?]/, /[?&]route=([^;&]+);/];
const destinations = [
  parameter('daddr|destination|to'),
  /\/dir\/(?:[^/@?]*\/)+(?!data=)([^/@?]+)/,
  /[?&]route=[^;&]*;([^&#]+)/,
];
/** A link's marker comes before the middle of its view, which may be streets away. */
const places = [
  pairAfter('^.*!3d', '!4d'),
  pairAfter('[?&]m?lat=', '&m?(?:lon|lng)='),
  pairAfter('[?&](?:q|query|coordinate|latlng)=(?:loc:)? ?'),
  pairAfter(String.raw`\b(?:point|pos)\.`, '_'),
  pairAfter('/(?:place|search|l)/'),
  /\/place\/(\d+°[^/]+)/,
  pairAfter('(?:[?&]ll=|^geo:(?!0))'),
  parameter('address|q|query|where1'),
  pairAfter('(?:/@|[?&](?:sll|center|map|viewpoint)=)'),
  pairAfter('[?&]cp=', '~'),
  pairAfter(String.raw`#map=[\d.]+/`, '/'),
  /\/maps\/(?:place|search)\/(?!data=)([^/@?]+)/,
];

function firstCapture(link: string, patterns: RegExp[]): string | undefined {
  const [, text, lng] = patterns.map(each => each.exec(link)).find(Boolean) ?? [];
  return lng ? `geo:${text},${lng}` : text;
}

function inWords(encodedLink: string): string | undefined {
  const link = unescape(encodedLink.replaceAll('+', ' ').replaceAll('&amp;', '&'));
  const origin = firstCapture(link, origins);
  const destination = firstCapture(link, destinations);
  return origin && destination ? `from ${origin} to ${destination}` : (destination ?? firstCapture(link, places));
}

/**
 * Replaces each map link with the coordinates or address that it holds, and
 * drops other links. Nothing is fetched, so a short link gets only a notice.
 */
export function spellOutLinks(written: string): { text: string; notice: SearchResult['notice'] } {
  let notice: SearchResult['notice'];
  const text = written.replace(anyLink, link => {
    if (!mapLink.test(link)) return '';
    const place = inWords(link);
    if (!place) notice = 'short_link';
    return place ?? '';
  });
  return { text, notice };
}
