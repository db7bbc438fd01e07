// Writes generated charging places of one network in the OCPI 2.2.1 format.

import type { Random } from '../../random';
import type { Site } from './sites';

const BRAND = 'Fulgora';
const LAST_UPDATED = '2026-06-01T00:00:00Z';

const AC_CONNECTOR = {
  id: '1',
  standard: 'IEC_62196_T2',
  power_type: 'AC_3_PHASE',
  max_electric_power: 22_000,
  tariff_ids: ['AC'],
};
const DC_CONNECTOR = {
  id: '1',
  standard: 'IEC_62196_T2_COMBO',
  power_type: 'DC',
  max_electric_power: 300_000,
  tariff_ids: ['DC'],
};

export const OCPI_TARIFFS_FILE = JSON.stringify(
  Object.entries({ AC: 0.35, DC: 0.5 }).map(([id, price]) => ({
    id,
    currency: 'EUR',
    elements: [
      {
        price_components: [
          { type: 'ENERGY', price, vat: 20 },
          { type: 'PARKING_TIME', price: 5, vat: 20 },
        ],
      },
    ],
  }))
);

function buildLocation(site: Site, random: Random): object {
  return {
    country_code: site.town.country,
    party_id: 'ZZY',
    id: String(site.number),
    publish: true,
    name: `${BRAND} ${site.district}`,
    address: site.street,
    city: site.town.name,
    coordinates: {
      latitude: site.lat.toFixed(6),
      longitude: site.lng.toFixed(6),
    },
    operator: { name: BRAND },
    opening_times: { twentyfourseven: true },
    evses: Array.from({ length: random.nextInteger(3, 6) }, (_, index) => ({
      uid: `${site.number}-${index}`,
      evse_id: `${site.town.country}*ZZY*E${site.number}*P${index}`,
      status: 'UNKNOWN',
      connectors: [index < 2 ? AC_CONNECTOR : DC_CONNECTOR],
      last_updated: LAST_UPDATED,
    })),
    last_updated: LAST_UPDATED,
  };
}

export function buildOcpiFile(sites: Site[], random: Random): string {
  return JSON.stringify({
    data: sites.map(site => buildLocation(site, random)),
  });
}
