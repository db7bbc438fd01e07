// Chooses the one figure of a place that its pin and its row show.

import {
  findFuelPrice,
  getMaxPowerKw,
  isFuelPriceOutdated,
  type CarParkPlace,
  type CarWashPlace,
  type Connector,
  type EvPlace,
  type FuelGrade,
  type FuelPlace,
  type PartnerParkingPlace,
  type Place,
} from '@voiela/shared';
import {
  formatFuelPrice,
  formatPower,
  getAvailabilityStatus,
  type PlaceFormatContext,
  type PlaceStatus,
} from './placeFormatters';

export interface FigureContext extends PlaceFormatContext {
  grade: FuelGrade;
  /** Shown, in this order, for a station that has no price for `grade`. */
  substituteGrades: FuelGrade[];
  connector?: Connector;
}

export interface PlaceFigure {
  /** Absent if the source does not publish it. */
  value?: string;
  /** What `value` refers to. */
  caption?: string;
  /** The short form of `value`, where it is clear without `caption`. */
  pinLabel?: string;
  status?: PlaceStatus;
  /** A cluster shows the figure of lowest rank. */
  rank: number;
}

const UNKNOWN_RANK = Number.MAX_SAFE_INTEGER;
/** Ranks every outdated fuel price after every fresh one. */
const OUTDATED_RANK_OFFSET = 1_000_000;

function getFuelFigure(
  { details }: FuelPlace,
  context: FigureContext
): PlaceFigure {
  const { t, grade, substituteGrades } = context;
  const [price] = [grade, ...substituteGrades].flatMap(
    candidate => findFuelPrice(details, candidate) ?? []
  );
  const caption = t(`places.grades.${price?.grade ?? grade}`);
  if (!price) {
    const status: PlaceStatus = details.outOfStockGrades.includes(grade)
      ? {
          label: t('places.fuel.gradeOutOfStock', { grade: caption }),
          tone: 'error',
        }
      : {
          label: t('places.fuel.gradeNotPublished', { grade: caption }),
          tone: 'secondary',
        };
    return { status, rank: UNKNOWN_RANK };
  }

  const isOutdated = isFuelPriceOutdated(price, context.now);
  return {
    value: formatFuelPrice(price.priceMilliEuro, context.language),
    caption,
    pinLabel: context.formatMoney(Math.round(price.priceMilliEuro / 10)),
    status: isOutdated
      ? { label: t('places.fuel.outdated'), tone: 'warning' }
      : undefined,
    rank: price.priceMilliEuro + (isOutdated ? OUTDATED_RANK_OFFSET : 0),
  };
}

function getEvFigure(place: EvPlace, context: FigureContext): PlaceFigure {
  const powerKw = getMaxPowerKw(place.details, context.connector);
  const value = powerKw === null ? undefined : formatPower(powerKw, context);
  return {
    value,
    caption: context.t('places.ev.pointCount', {
      count: place.details.evPoints,
    }),
    pinLabel: value,
    status: getAvailabilityStatus(place, context),
    rank: powerKw === null ? UNKNOWN_RANK : -powerKw,
  };
}

function getCarParkFigure(
  { details, tagCompatible }: CarParkPlace,
  { t, formatMoney }: FigureContext
): PlaceFigure {
  const status: PlaceStatus = tagCompatible
    ? { label: t('places.carPark.tagAccepted'), tone: 'success' }
    : { label: t('places.carPark.tagNotAccepted'), tone: 'secondary' };
  if (details.isFree) {
    return {
      value: t('places.free'),
      pinLabel: t('places.free'),
      status,
      rank: -1,
    };
  }

  const [step] = details.tariffSteps;
  if (!step)
    return {
      caption: t('places.priceNotPublished'),
      status,
      rank: UNKNOWN_RANK,
    };
  const value = formatMoney(step.priceCents);
  const isFirstHour = step.maxHours === 1;
  return {
    value,
    caption: t('places.carPark.forHours', { hours: step.maxHours }),
    pinLabel: isFirstHour ? value : undefined,
    status,
    rank: isFirstHour ? step.priceCents : UNKNOWN_RANK,
  };
}

function getPartnerParkingFigure(
  { details: { maxSavingPercent: percent } }: PartnerParkingPlace,
  { t }: FigureContext
): PlaceFigure {
  if (!percent) return { rank: UNKNOWN_RANK };
  const value = t('places.partner.saving', { percent });
  return {
    value,
    caption: t('places.partner.atBest'),
    pinLabel: value,
    rank: -percent,
  };
}

function getCarWashFigure(
  { details }: CarWashPlace,
  { t }: FigureContext
): PlaceFigure {
  const washTypes = details.washTypes.map(type =>
    t(`places.washTypes.${type}`)
  );
  return { caption: washTypes.join('\n'), rank: UNKNOWN_RANK };
}

function getFigureByKind(place: Place, context: FigureContext): PlaceFigure {
  switch (place.kind) {
    case 'fuel':
      return getFuelFigure(place, context);
    case 'ev':
      return getEvFigure(place, context);
    case 'car_park':
      return getCarParkFigure(place, context);
    case 'partner_parking':
      return getPartnerParkingFigure(place, context);
    case 'car_wash':
      return getCarWashFigure(place, context);
  }
}

/** Restricted access replaces any other status, as it can rule the place out. */
export function getPlaceFigure(
  place: Place,
  context: FigureContext
): PlaceFigure {
  const figure = getFigureByKind(place, context);
  if (!place.details.isAccessRestricted) return figure;
  const label = context.t('places.accessRestricted');
  return { ...figure, status: { label, tone: 'warning' } };
}
