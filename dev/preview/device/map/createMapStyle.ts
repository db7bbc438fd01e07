// The offline basemap. A style without `glyphs` draws text with the page's fonts.

import type { ColorScheme } from '@voiela/mobile/src/theme/theme';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapLine } from '@voiela/mobile/src/context/deviceViews';

const PALETTES = {
  light: {
    sea: '#C5DCEE',
    land: '#F3F6EC',
    builtUp: '#E7E4DD',
    border: '#B4AEBB',
    road: '#FFFFFF',
    motorway: '#FBE3A8',
    casing: '#D9D3C5',
    label: '#55565C',
  },
  dark: {
    sea: '#16212E',
    land: '#2F3636',
    builtUp: '#25272B',
    border: '#62626E',
    road: '#474A50',
    motorway: '#66624F',
    casing: '#1D2022',
    label: '#C9CAD0',
  },
};

type Palette = (typeof PALETTES)[ColorScheme];

/** At latitude 46°, with MapLibre's 512-pixel tiles. */
const METRES_PER_PIXEL_AT_ZOOM_0 = 54_400;
const MAX_STYLE_ZOOM = 20;

const POPULATION: ExpressionSpecification = ['get', 'population'];

function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

/** Approximates a town by a disc whose area grows with its population. */
function getBuiltUpRadius(zoom: number): ExpressionSpecification {
  const pixelsPerMetre = 2 ** zoom / METRES_PER_PIXEL_AT_ZOOM_0;
  return ['*', ['^', POPULATION, 0.4], 36 * pixelsPerMetre];
}

function createRoadLayers(
  kind: 'road' | 'motorway',
  width: number,
  palette: Palette
): LayerSpecification[] {
  const strokes = [
    { id: `${kind}-casing`, color: palette.casing, extraWidth: 2 },
    { id: kind, color: palette[kind], extraWidth: 0 },
  ];
  return strokes.map(({ id, color, extraWidth }) => ({
    id,
    type: 'line',
    source: 'roads',
    minzoom: kind === 'road' ? 6 : 0,
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        4,
        0.5 + extraWidth / 3,
        13,
        width + extraWidth
      ),
    },
  }));
}

function createLabelLayer(palette: Palette): LayerSpecification {
  const minPopulation: ExpressionSpecification = [
    '/',
    4_000_000,
    ['^', 2.5, ['zoom']],
  ];
  return {
    id: 'town-names',
    type: 'symbol',
    source: 'towns',
    filter: ['>=', POPULATION, minPopulation],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter-Medium', 'sans-serif'],
      'text-size': ['step', POPULATION, 11, 100_000, 12, 400_000, 14],
      'text-max-width': 7,
      'text-padding': 8,
      'symbol-sort-key': ['-', POPULATION],
    },
    paint: {
      'text-color': palette.label,
      'text-opacity': ['step', POPULATION, 0.8, 100_000, 1],
      'text-halo-color': palette.land,
      'text-halo-width': 1,
    },
  };
}

export function createMapStyle(
  colorScheme: ColorScheme,
  lines: MapLine[] = []
): StyleSpecification {
  const palette = PALETTES[colorScheme];
  const createSource = (path: string, maxzoom: number) =>
    ({ type: 'geojson', data: location.origin + path, maxzoom }) as const;

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      land: createSource('/dev/basemap/land.geojson', 9),
      borders: createSource('/dev/basemap/borders.geojson', 9),
      // A disc is drawn only while its tile is visible, so these tiles stay large.
      towns: createSource('/dev/basemap/towns.geojson', 8),
      roads: createSource('/dev/roads.geojson', 12),
      lines: {
        type: 'geojson',
        data: {
          type: 'FeatureCollection',
          features: lines.map(({ points, color, width }) => ({
            type: 'Feature',
            properties: { color, width },
            geometry: {
              type: 'LineString',
              coordinates: points.map(({ lat, lng }) => [lng, lat]),
            },
          })),
        },
      },
    },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': palette.sea },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        paint: { 'fill-color': palette.land },
      },
      {
        id: 'built-up-areas',
        type: 'circle',
        source: 'towns',
        minzoom: 6,
        paint: {
          'circle-color': palette.builtUp,
          'circle-blur': 0.5,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            getBuiltUpRadius(0),
            MAX_STYLE_ZOOM,
            getBuiltUpRadius(MAX_STYLE_ZOOM),
          ],
        },
      },
      {
        // In the land's colour, the pattern shows on built-up areas only.
        id: 'city-blocks',
        type: 'fill',
        source: 'land',
        minzoom: 10.5,
        paint: { 'fill-pattern': palette.land, 'fill-antialias': false },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'borders',
        paint: { 'line-color': palette.border },
      },
      ...createRoadLayers('road', 3, palette),
      ...createRoadLayers('motorway', 5, palette),
      {
        id: 'lines',
        type: 'line',
        source: 'lines',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['get', 'width'],
        },
      },
      createLabelLayer(palette),
    ],
  };
}
