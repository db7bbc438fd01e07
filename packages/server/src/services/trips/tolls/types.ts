/** `motorway` and `ordinary` roads are not tagged as toll roads. */
export type RoadKind = 'toll' | 'motorway' | 'ordinary';

interface Booth {
  nodeId: number;
  name: string;
}

/** A junction or booth of a route, with the road that leaves it. */
export interface RouteNode {
  /** The distance along the route from its start. */
  offsetM: number;
  booth?: Booth;
  roadKind: RoadKind;
  roadName: string;
}

export interface PassedBooth extends Booth {
  offsetM: number;
}

/** A part of a route that never leaves the toll network. */
export interface TollStretch {
  roadName: string;
  startOffsetM: number;
  endOffsetM: number;
  booths: PassedBooth[];
  /** The route uses a free road both before and after it. */
  isEnclosed: boolean;
}

export interface Tariff {
  /** "Entry → Exit", or the barrier's name. */
  name: string;
  /** For classes 1 to 5. Null where the operator publishes no price. */
  pricesCents: (number | null)[];
  validFrom: string;
}

/** The tariffs in force, by booth. */
export interface TariffTable {
  findBarrier: (booth: Booth) => Tariff | undefined;
  findPair: (entry: Booth, exit: Booth) => Tariff | undefined;
}

/** A section of a route. Without a tariff, it is one booth that is not priced. */
export interface Charge {
  booth: PassedBooth;
  /** Set if `booth` is the entry of a closed section. */
  exit?: PassedBooth;
  tariff?: Tariff;
}
