import {
  computeDistanceM,
  type Coordinates,
  type TripStop,
} from '@voiela/shared';

/** About one pin's width, as a share of a whole trip on screen. */
const MIN_SPACING_RATIO = 0.2;

/** Keeps the cheapest stops whose pins overlap neither each other nor an endpoint. */
export function pickSpacedStops(
  stops: TripStop[],
  [origin, destination]: Coordinates[]
): TripStop[] {
  if (!origin || !destination) return [];
  const minSpacingM = computeDistanceM(origin, destination) * MIN_SPACING_RATIO;
  const rankedStops = [...stops].sort(
    (first, second) =>
      (first.priceMilliEuro ?? 0) - (second.priceMilliEuro ?? 0)
  );
  const pickedStops: TripStop[] = [];
  for (const stop of rankedStops) {
    const hasRoom = [origin, destination, ...pickedStops].every(
      other => computeDistanceM(other, stop) >= minSpacingM
    );
    if (hasRoom) pickedStops.push(stop);
  }
  return pickedStops;
}
