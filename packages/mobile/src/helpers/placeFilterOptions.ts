// The filter chips of each kind of place.

import {
  FUEL_GRADES,
  type Connector,
  type FuelGrade,
  type Language,
  type PlaceKind,
} from '@voiela/shared';
import type { TFunction } from 'i18next';
import { formatHeight } from './placeFormatters';
import type { SearchFilters } from './placeSearch';

interface FilterOption {
  label: string;
  isSelected: boolean;
  /** What a press on the chip changes. */
  changes: SearchFilters;
}

interface FilterContext {
  t: TFunction;
  language: Language;
  filters: SearchFilters;
  /** The grade whose price is shown. */
  grade: FuelGrade;
}

const MIN_POWERS_KW = [22, 50, 150];
const FILTER_CONNECTORS: Connector[] = ['ccs', 'type2', 'chademo', 'domestic'];
const VEHICLE_HEIGHTS_CM = [190, 210, 250];

/** Returns an option that sets `key` to `value`, or clears it on a second press. */
function createToggle<Key extends keyof SearchFilters>(
  filters: SearchFilters,
  key: Key,
  value: SearchFilters[Key],
  label: string
): FilterOption {
  const isSelected = filters[key] === value;
  return {
    label,
    isSelected,
    changes: { [key]: isSelected ? undefined : value },
  };
}

// A price sort requires a grade, so each of the two sets or clears the other.
function getFuelOptions({
  t,
  filters,
  grade: shownGrade,
}: FilterContext): FilterOption[] {
  const isSortedByPrice = filters.sort === 'price';
  return [
    {
      label: t('places.filters.cheapestFirst'),
      isSelected: isSortedByPrice,
      changes: isSortedByPrice
        ? { sort: undefined }
        : { sort: 'price', grade: shownGrade },
    },
    ...FUEL_GRADES.map(grade => ({
      label: t(`places.grades.${grade}`),
      isSelected: filters.grade === grade,
      changes:
        filters.grade === grade
          ? { grade: undefined, sort: undefined }
          : { grade },
    })),
  ];
}

function getEvOptions({ t, filters }: FilterContext): FilterOption[] {
  return [
    ...MIN_POWERS_KW.map(powerKw =>
      createToggle(
        filters,
        'minPowerKw',
        powerKw,
        t('places.filters.minPower', { powerKw })
      )
    ),
    ...FILTER_CONNECTORS.map(connector =>
      createToggle(
        filters,
        'connector',
        connector,
        t(`places.connectors.${connector}`)
      )
    ),
  ];
}

function getHeightOptions({
  t,
  filters,
  language,
}: FilterContext): FilterOption[] {
  return VEHICLE_HEIGHTS_CM.map(heightCm => {
    const height = formatHeight(heightCm, language);
    return createToggle(
      filters,
      'heightCm',
      heightCm,
      t('places.filters.height', { height })
    );
  });
}

export function getFilterOptions(
  kind: PlaceKind,
  context: FilterContext
): FilterOption[] {
  switch (kind) {
    case 'fuel':
      return getFuelOptions(context);
    case 'ev':
      return getEvOptions(context);
    case 'car_park':
      return [
        createToggle(
          context.filters,
          'tagAccepted',
          true,
          context.t('places.carPark.tagAccepted')
        ),
        ...getHeightOptions(context),
      ];
    case 'partner_parking':
      return getHeightOptions(context);
    case 'car_wash':
      return [];
  }
}
