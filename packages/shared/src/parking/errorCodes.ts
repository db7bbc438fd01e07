export const PARKING_ERROR_STATUS = {
  tag_not_active: 409,
  subscription_not_active: 409,
  tag_already_parked: 409,
  barrier_not_connected: 409,
  entry_press_expired: 409,
  too_far_from_car_park: 422,
} as const;
