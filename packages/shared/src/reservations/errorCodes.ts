export const RESERVATIONS_ERROR_STATUS = {
  partner_refused: 409,
  quote_expired: 409,
  price_changed: 409,
  reservation_started: 409,
  too_many_reservations: 409,
  period_start_passed: 422,
  period_too_far_ahead: 422,
  period_too_short: 422,
  period_too_long: 422,
  partner_unavailable: 503,
} as const;
