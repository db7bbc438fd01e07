import { isDeepStrictEqual } from 'node:util';
import type { EvDetails, EvTariff } from '@voiela/shared';
import type { ChargePoint } from './chargePoint';

const MAX_PRICE_TEXT_COUNT = 3;

function formatDelay(delayMin: number | undefined): string {
  return delayMin ? `, au-delà de ${delayMin}\u00a0min de session` : '';
}

function formatTariff(tariff: EvTariff): string {
  const symbol = tariff.currency === 'EUR' ? '€' : tariff.currency;
  const components = [
    [tariff.perKwhMilli, '/kWh'],
    [
      tariff.perChargingHourMilli,
      `/h${formatDelay(tariff.chargingFeeDelayMin)}`,
    ],
    [tariff.perSessionMilli, ' par session'],
    [
      tariff.perIdleHourMilli,
      `/h après la charge${formatDelay(tariff.idleFeeDelayMin)}`,
    ],
  ] as const;
  const amounts = components.flatMap(([amountMilli, unit]) => {
    if (amountMilli === null) return [];
    const amount = (amountMilli / 1000).toFixed(amountMilli % 10 ? 3 : 2);
    return `${amount.replace('.', ',')}\u00a0${symbol}${unit}`;
  });
  const prefix = tariff.isStartingPrice ? 'À partir de ' : '';
  return `${prefix}${amounts.join(' + ')} (${tariff.includesVat ? 'TTC' : 'HT'})`;
}

/** A tariff priced by energy ranks first, as the one that drivers can compare. */
function compareTariffs(first: EvTariff, second: EvTariff): number {
  return (
    (first.perKwhMilli ?? Number.MAX_VALUE) -
      (second.perKwhMilli ?? Number.MAX_VALUE) ||
    (first.perChargingHourMilli ?? 0) - (second.perChargingHourMilli ?? 0) ||
    (first.perSessionMilli ?? 0) - (second.perSessionMilli ?? 0)
  );
}

export function summarizePrice(
  points: ChargePoint[]
): Pick<EvDetails, 'evPrice' | 'evTariff' | 'isFree'> {
  if (points.every(point => point.isFree)) {
    return { evPrice: 'Gratuit', evTariff: null, isFree: true };
  }
  const tariffs = points.flatMap(point => point.tariffs).sort(compareTariffs);
  const [cheapest] = tariffs;
  if (cheapest) {
    const isStartingPrice =
      cheapest.isStartingPrice ||
      tariffs.some(tariff => !isDeepStrictEqual(tariff, cheapest));
    const evTariff = { ...cheapest, isStartingPrice };
    return { evPrice: formatTariff(evTariff), evTariff, isFree: false };
  }
  const texts = new Set(points.map(point => point.priceText).filter(Boolean));
  const evPrice = [...texts].slice(0, MAX_PRICE_TEXT_COUNT).join(' · ');
  return { evPrice: evPrice || null, evTariff: null, isFree: false };
}
