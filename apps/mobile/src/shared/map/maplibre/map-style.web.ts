import type { Point } from '@cargo-ride/contract';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { serverUrlOf } from '../../../core/api/server-url';
import type { Theme } from '../../theme';
import type { RouteLines } from '../map.types';

export const baseSource = 'base';

const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;

const widthByClass = (
  major: number,
  minor: number,
  service: number,
): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  'service',
  service,
  'minor',
  minor,
  major,
];

const roadWidth: ExpressionSpecification = [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  7,
  widthByClass(1, 0.3, 0.1),
  14,
  widthByClass(7, 4, 1.5),
  19,
  widthByClass(64, 46, 18),
];

const tiled = (layer: string) => ({
  id: layer,
  source: baseSource,
  'source-layer': layer,
});

function groundLayers({ colors }: Theme): LayerSpecification[] {
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': colors.mapLand },
    },
    {
      ...tiled('water'),
      type: 'fill',
      paint: { 'fill-color': colors.mapWater },
    },
    {
      ...tiled('coast'),
      type: 'line',
      paint: { 'line-color': colors.mapWater, 'line-width': 2 },
    },
    {
      ...tiled('roads'),
      type: 'line',
      layout: rounded,
      paint: { 'line-color': colors.mapRoad, 'line-width': roadWidth },
    },
  ];
}

function labelLayers({ colors, fonts }: Theme): LayerSpecification[] {
  const labels = (
    layer: string,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    ...tiled(layer),
    id: `${layer}-labels`,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': colors.mapLabel,
      'text-halo-color': colors.mapLand,
      'text-halo-width': 1,
    },
  });
  return [
    {
      ...labels('houses', { 'text-field': ['get', 'number'], 'text-size': 12 }),
      minzoom: 16,
    },
    {
      ...labels('roads', { 'symbol-placement': 'line', 'text-padding': 14 }),
      minzoom: 13.5,
    },
    {
      ...labels('areas', { 'text-size': 12, 'text-padding': 24 }),
      maxzoom: 13.5,
    },
  ];
}

function routeLayers({ colors }: Theme): LayerSpecification[] {
  const route = { 'line-color': colors.accent, 'line-width': 4 };
  return [
    {
      id: 'route',
      source: 'route',
      type: 'line',
      layout: rounded,
      paint: route,
    },
    {
      id: 'gaps',
      source: 'gaps',
      type: 'line',
      paint: { ...route, 'line-dasharray': [1.5, 1.5] },
    },
  ];
}

const lineSource = (lines: Point[][]): SourceSpecification => ({
  type: 'geojson',
  data: {
    type: 'MultiLineString',
    coordinates: lines
      .filter(line => line.length > 1)
      .map(line => line.map(({ lat, lng }) => [lng, lat])),
  },
});

/** It names no `glyphs`, so labels are drawn in the page's own font. */
export const mapLibreStyle = (
  theme: Theme,
  { road, gaps }: RouteLines,
): StyleSpecification => ({
  version: 8,
  sources: {
    [baseSource]: {
      type: 'vector',
      tiles: [`${serverUrlOf('/tiles')}/{z}/{x}/{y}.pbf`],
      maxzoom: 15,
    },
    route: lineSource([road]),
    gaps: lineSource(gaps),
  },
  layers: [
    ...groundLayers(theme),
    ...labelLayers(theme),
    ...routeLayers(theme),
  ],
});
