/** How many junctions Valhalla counts before it calls a road well connected. */
export const fullReach = 500;

const routeLimits = {
  max_distance: 5_000_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

// Valhalla does not start without limits for services that are never called.
const unusedServiceLimits = {
  pedestrian: {
    ...routeLimits,
    min_multimodal_walking_distance: 0,
    max_multimodal_walking_distance: 0,
  },
  isochrone: {
    ...routeLimits,
    max_contours: 0,
    max_time_contour: 0,
    max_distance_contour: 0,
  },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  max_alternates: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
};

export const engineConfig = (graphDir: string): Record<string, unknown> => ({
  logging: { type: '' },
  mjolnir: { tile_dir: graphDir },
  loki: {
    actions: ['route', 'locate'],
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 5000,
      node_snap_tolerance: 0,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: Array<number>(8).fill(14),
      mvt_cache_min_zoom: 14,
    },
  },
  thor: {
    source_to_target_algorithm: 'select_optimal',
    // How many seconds' drive the search goes on past its first route. The default is 420.
    bidirectional_astar: { threshold_delta: 40 },
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    auto: routeLimits,
    truck: routeLimits,
    max_radius: 200,
    max_exclude_locations: 10_000,
    max_reachability: fullReach,
    allow_hard_exclusions: true,
    hierarchy_limits: { allow_modification: true },
    ...unusedServiceLimits,
  },
});
