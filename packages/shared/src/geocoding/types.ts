import type { Coordinates } from '../core';

/** A named position, such as a search destination or a trip's origin. */
export interface LabeledPosition extends Coordinates {
  label: string;
}

export interface GeocodeResult extends LabeledPosition {
  kind: 'town' | 'street' | 'address';
  /** The first part of `label`: "12 Rue de la Paix" or "Lyon". */
  name: string;
  /** What distinguishes equal names: "75002 Paris" or "Rhône". */
  area: string;
}
