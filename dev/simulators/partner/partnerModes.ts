/** How the simulator treats one plate's bookings, with the panel's labels. */
export const PARTNER_MODES = {
  normal: 'Accepts',
  refusing: 'Refuses (409)',
  silent: 'Stays silent',
  unavailable: 'Answers 503',
  connection_reset: 'Acts, then drops the connection',
  malformed: 'Acts, then answers invalid data',
};

export type PartnerMode = keyof typeof PARTNER_MODES;

/** The key of the mode for plates that have none of their own. */
export const ANY_PLATE = '*';

export const SIMULATED_REFUSAL_MESSAGE =
  'Demande refusée : le parking est fermé pour travaux à ces dates.';
