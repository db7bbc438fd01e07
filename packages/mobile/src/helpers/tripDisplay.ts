// The wording of trips and vehicles. An unknown toll is never shown as an amount.

import type {
  TripStop,
  TripTotals,
  VehicleFuel,
  VehicleProfile,
} from '@voiela/shared';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';
import { formatFuelPrice, formatPower } from './placeFormatters';

const SEPARATOR = ' · ';

export function getEnergyUnit(fuel: VehicleFuel): string {
  return fuel === 'electric' ? 'kWh' : 'L';
}

export function createTripFormatters(t: TFunction, formatters: Formatters) {
  const { formatMoney, formatDistance, formatDuration, formatNumber } =
    formatters;

  function formatCost(cents: number, isComplete: boolean): string {
    const amount = formatMoney(cents);
    return isComplete ? amount : t('trips.costs.atLeast', { amount });
  }

  function formatToll({
    tollStatus,
    tollCents,
    isComplete,
  }: TripTotals): string {
    if (tollStatus === 'none') return t('trips.costs.noToll');
    if (tollStatus === 'unknown') return t('trips.costs.tollUnknown');
    return formatCost(tollCents, isComplete);
  }

  function formatLabeledToll(totals: TripTotals): string {
    const amount = formatToll(totals);
    return ['none', 'unknown'].includes(totals.tollStatus)
      ? amount
      : t('trips.costs.tollAmount', { amount });
  }

  function formatLength({ durationMin, distanceKm }: TripTotals): string {
    return [
      formatDuration(durationMin),
      formatDistance(distanceKm * 1000),
    ].join(SEPARATOR);
  }

  /** What the fastest route saves and costs against the toll-free one. */
  function formatDifference(fastest: TripTotals, tollFree: TripTotals): string {
    const savedMinutes = tollFree.durationMin - fastest.durationMin;
    if (savedMinutes <= 0) return t('trips.options.noTimeSaved');
    const duration = formatDuration(savedMinutes);
    const extraCents = fastest.totalCents - tollFree.totalCents;
    const values = { duration, amount: formatMoney(extraCents) };

    if (!tollFree.isComplete) return t('trips.options.costUnknown', values);
    if (fastest.isComplete) {
      return extraCents > 0
        ? t('trips.options.dearer', values)
        : t('trips.options.notDearer', values);
    }
    return fastest.tollStatus === 'partial' && extraCents > 0
      ? t('trips.options.dearerAtLeast', values)
      : t('trips.options.costUnknown', values);
  }

  function formatVehicle({
    vehicleClass,
    fuel,
    consumptionPer100,
  }: VehicleProfile): string {
    return [
      t('trips.costs.vehicleClass', { vehicleClass }),
      t(`trips.fuels.${fuel}`),
      t('trips.vehicles.consumptionValue', {
        consumption: formatNumber(consumptionPer100, 2),
        unit: getEnergyUnit(fuel),
      }),
    ].join(SEPARATOR);
  }

  function formatStopFigure(stop: TripStop): string {
    if (stop.priceMilliEuro !== null) {
      return formatFuelPrice(stop.priceMilliEuro, formatters.language);
    }
    const powerKw = stop.kind === 'ev' && stop.details.maxPowerKw;
    return powerKw ? formatPower(powerKw, formatters) : '';
  }

  return {
    ...formatters,
    formatStopFigure,
    formatCost,
    formatToll,
    formatLabeledToll,
    formatLength,
    formatDifference,
    formatVehicle,
  };
}
