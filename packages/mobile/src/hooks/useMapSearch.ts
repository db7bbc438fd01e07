import type { FuelGrade, PlaceKind } from '@voiela/shared';
import { useMemo, useState } from 'react';
import { getPlaceFigure } from '../helpers/placeFigure';
import {
  buildPlaceSearchQuery,
  type PlaceResult,
  type SearchFilters,
} from '../helpers/placeSearch';
import { useVehiclesStore } from '../stores/vehiclesStore';
import { useIsOnline } from './useIsOnline';
import { usePlaceFormatContext } from './usePlaceFormatContext';
import { usePlaceSearch } from './usePlaces';
import { useSearchArea } from './useSearchArea';

const INITIAL_FILTERS: Record<PlaceKind, SearchFilters> = {
  car_park: { tagAccepted: true },
  partner_parking: {},
  ev: {},
  fuel: {},
  car_wash: {},
};

const GRADE_BY_VEHICLE_FUEL = {
  petrol: 'e10',
  hybrid: 'e10',
  lpg: 'lpg',
  diesel: 'diesel',
  electric: 'diesel',
} as const;

function useDefaultGrade(): FuelGrade {
  const fuel = useVehiclesStore(
    state => state.vehicles.find(vehicle => vehicle.isDefault)?.fuel
  );
  return GRADE_BY_VEHICLE_FUEL[fuel ?? 'diesel'];
}

/** The state of Map search. Each kind of place keeps its own filters. */
export function useMapSearch(kind: PlaceKind) {
  const searchArea = useSearchArea();
  const [filtersByKind, setFiltersByKind] = useState(INITIAL_FILTERS);
  const filters = filtersByKind[kind];
  const defaultGrade = useDefaultGrade();
  const grade = filters.grade ?? defaultGrade;
  const { connector } = filters;

  const query = usePlaceSearch(
    searchArea.area && buildPlaceSearchQuery(kind, searchArea.area, filters)
  );
  const places = query.data?.items;
  const formatContext = usePlaceFormatContext();
  const results = useMemo((): PlaceResult[] => {
    const context = { ...formatContext, grade, connector };
    return (places ?? []).map(place => ({
      ...place,
      ...getPlaceFigure(place, context),
    }));
  }, [places, formatContext, grade, connector]);

  return {
    ...searchArea,
    kind,
    filters,
    /** The grade whose price is shown, also while it does not filter. */
    grade,
    query,
    results,
    isOnline: useIsOnline(),
    changeFilters: (changes: SearchFilters) =>
      setFiltersByKind({
        ...filtersByKind,
        [kind]: { ...filters, ...changes },
      }),
  };
}

export type MapSearch = ReturnType<typeof useMapSearch>;
