// Writes generated car parks in the BNLS format, with the operator's columns.

import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import { computeDistanceM, TARIFF_STEP_HOURS } from '@voiela/shared';
import type { Random } from '../../random';
import type { Site } from './sites';
import { DEMO_TAG_CAR_PARK } from './tagCarPark';

// Keeps DEMO_TAG_CAR_PARK the only car park within reach of the preview's start.
const CLEARANCE_M = 450;

/** Scales DEMO_TAG_CAR_PARK's prices. A null factor gives no published tariff. */
function buildTariffColumns(
  priceFactor: number | null
): Record<string, string> {
  return Object.fromEntries(
    TARIFF_STEP_HOURS.map(hours => {
      const euros = DEMO_TAG_CAR_PARK.priceCentsByMaxHours[hours] / 100;
      return [
        `tarif_${hours}h`,
        priceFactor === null ? '' : (euros * priceFactor).toFixed(1),
      ];
    })
  );
}

const FIXED_ROW = {
  id: DEMO_TAG_CAR_PARK.bnlsId,
  nom: DEMO_TAG_CAR_PARK.name,
  adresse: DEMO_TAG_CAR_PARK.address,
  gratuit: 0,
  nb_places: DEMO_TAG_CAR_PARK.capacity,
  hauteur_max: DEMO_TAG_CAR_PARK.maxHeightCm,
  Xlong: DEMO_TAG_CAR_PARK.lng,
  Ylat: DEMO_TAG_CAR_PARK.lat,
  ...buildTariffColumns(1),
  tag_accepted: 1,
  barrier_ref: DEMO_TAG_CAR_PARK.barrierRef,
  intercom_phone: DEMO_TAG_CAR_PARK.intercomPhone,
};

/** Of four car parks, two have the button, one only the tag and one neither. */
function buildRow(site: Site, random: Random): object {
  const id = `DEMO-P-${site.number}`;
  const hasBarrier = site.number % 2 === 0;
  const isTagAccepted = site.number % 4 !== 3;
  const priceFactor = isTagAccepted
    ? random.nextFloat(0.5, 1.2)
    : random.pickItem([null, 0, 0.6]);
  return {
    id,
    nom: `Parking ${site.district}`,
    adresse: `${site.street}, ${site.town.name}`,
    gratuit: Number(priceFactor === 0),
    nb_places: random.nextInteger(60, 900),
    hauteur_max: random.pickItem([180, 190, 200, 220, 'N/A']),
    Xlong: site.lng.toFixed(6),
    Ylat: site.lat.toFixed(6),
    ...buildTariffColumns(priceFactor),
    tag_accepted: Number(isTagAccepted),
    barrier_ref: hasBarrier ? `GATE-${id}` : '',
    intercom_phone: isTagAccepted ? DEMO_TAG_CAR_PARK.intercomPhone : '',
  };
}

export function buildCarParkFile(sites: Site[], random: Random): string {
  const rows = sites
    .filter(site => computeDistanceM(site, DEMO_TAG_CAR_PARK) > CLEARANCE_M)
    .map(site => buildRow(site, random));
  return formatCsv([FIXED_ROW, ...rows], ';');
}
