import {
  findFuelPrice,
  GRADES_BY_FUEL,
  type FuelGrade,
  type Place,
  type PlaceKind,
} from '@voiela/shared';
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

/** The grades that the default vehicle takes, in order of preference. */
function useVehicleGrades(): FuelGrade[] {
  const fuel = useVehiclesStore(
    state => state.vehicles.find(vehicle => vehicle.isDefault)?.fuel
  );
  return GRADES_BY_FUEL[fuel ?? 'diesel'];
}

/** Skips a grade that none of `places` sells, such as E10 in Corsica. */
function chooseDefaultGrade(
  vehicleGrades: FuelGrade[],
  places: Place[] = []
): FuelGrade {
  const isSold = (grade: FuelGrade) =>
    places.some(
      place => place.kind === 'fuel' && findFuelPrice(place.details, grade)
    );
  return vehicleGrades.find(isSold) ?? vehicleGrades[0] ?? 'diesel';
}

/** The state of Map search. Each kind of place keeps its own filters. */
export function useMapSearch(kind: PlaceKind) {
  const searchArea = useSearchArea();
  const [filtersByKind, setFiltersByKind] = useState(INITIAL_FILTERS);
  const filters = filtersByKind[kind];

  const query = usePlaceSearch(
    searchArea.area && buildPlaceSearchQuery(kind, searchArea.area, filters)
  );
  const places = query.data?.items;
  const vehicleGrades = useVehicleGrades();
  const grade = filters.grade ?? chooseDefaultGrade(vehicleGrades, places);
  const formatContext = usePlaceFormatContext();
  const results = useMemo((): PlaceResult[] => {
    const context = {
      ...formatContext,
      grade,
      substituteGrades: filters.grade ? [] : vehicleGrades,
      connector: filters.connector,
    };
    const placeResults = (places ?? []).map(place => ({
      ...place,
      ...getPlaceFigure(place, context),
    }));
    // The server's price order ignores that a price may be outdated.
    return filters.sort === 'price'
      ? placeResults.sort((first, second) => first.rank - second.rank)
      : placeResults;
  }, [places, formatContext, grade, vehicleGrades, filters]);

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
