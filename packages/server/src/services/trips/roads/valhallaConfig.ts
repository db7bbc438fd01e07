// Valhalla's configuration. The package's getConfig() requires Python, so the
// keys without a built-in default are set here, to upstream's values.

const MAX_ROUTE_DISTANCE_M = 5_000_000;
/** Per thread of Node's thread pool. */
const TILE_CACHE_BYTES = 400_000_000;

const COSTING_LIMITS = {
  max_distance: MAX_ROUTE_DISTANCE_M,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const HIERARCHY_LIMITS = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};

// Valhalla reads the limits of every action at startup, used or not.
const UNUSED_ACTION_LIMITS = {
  pedestrian: {
    ...COSTING_LIMITS,
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 10_000,
  },
  isochrone: {
    max_contours: 4,
    max_time_contour: 120,
    max_distance: 25_000,
    max_locations: 1,
    max_distance_contour: 200,
  },
  trace: {
    max_distance: 200_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_shape: 16_000,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  skadi: { max_shape: 750_000, min_resample: 10 },
};

const MAP_MATCHING_CONFIG = {
  mode: 'auto',
  customizable: ['mode'],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 100_240 },
};

export function buildValhallaConfig(tileDirectory: string) {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: tileDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      include_bicycle: false,
      include_pedestrian: false,
    },
    loki: {
      actions: ['route', 'locate'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      bidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS },
      unidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS },
    },
    meili: MAP_MATCHING_CONFIG,
    service_limits: {
      ...UNUSED_ACTION_LIMITS,
      auto: COSTING_LIMITS,
      truck: COSTING_LIMITS,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
      min_linear_cost_factor: 1,
      max_linear_cost_edges: 0,
      // Without it, Valhalla silently ignores exclude_tolls.
      allow_hard_exclusions: true,
    },
  };
}
