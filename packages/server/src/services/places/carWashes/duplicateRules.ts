/** Sources name one car wash differently, so proximity alone identifies it. */
export const CAR_WASH_MATCH_KEY = 'car_wash';

/** A mapped wash hides a station's only if it has a name or a wash type. */
export const CAR_WASH_PRECEDENCE = {
  bareFeature: 0,
  fuelFeed: 1,
  describedFeature: 2,
};
