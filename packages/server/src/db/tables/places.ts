import type { Connector, FuelGrade, Place, PlaceKind } from '@voiela/shared';
import type { Generated } from 'kysely';

/** What searches filter on: a grade's price or a connector's power in kW. */
export type PlaceOffers = Partial<
  Record<FuelGrade | Connector | 'anyConnector', number>
>;

export interface PlacesTables {
  places: {
    id: string;
    kind: PlaceKind;
    name: string;
    address: string;
    lat: number;
    lng: number;
    tagCompatible: boolean;
    details: Place['details'];
    maxHeightCm: number | null;
    offers: Generated<PlaceOffers>;
    /** The import that owns the row, and the row's key within it. */
    source: string;
    sourceRef: string;
    matchKey: string | null;
    precedence: Generated<number>;
    /** Another source describes the same place; searches skip this row. */
    isDuplicate: Generated<boolean>;
    chargePointIds: Generated<string[]>;
    barrierRef: string | null;
  };
  fuelStationNames: { stationId: string; name: string; brand: string | null };
  chargePointStatuses: {
    pointId: string;
    isAvailable: boolean | null;
    observedAt: Date;
  };
}
