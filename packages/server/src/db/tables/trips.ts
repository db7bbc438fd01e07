export interface TollStationsTable {
  id: string;
  /** The name that the tariff files use. */
  name: string;
  osmName: string;
  operatorRef: string;
  kind: 'closed' | 'open';
  /** Decides between stations that list the same booth. */
  matchesOsmName: boolean;
}

interface TollBoothsTable {
  nodeId: number;
  stationId: string;
}

interface TollTariffsTable {
  entryStationId: string;
  exitStationId: string;
  validFrom: string;
  /** For classes 1 to 5. Null where the operator publishes no price. */
  pricesCents: (number | null)[];
}

export interface TripsTables {
  tollStations: TollStationsTable;
  tollBooths: TollBoothsTable;
  tollTariffs: TollTariffsTable;
}
