export const TRIPS_ERROR_STATUS = {
  no_road_nearby: 422,
  no_route: 422,
} as const;
