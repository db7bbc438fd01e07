// Writes generated car washes as an OpenStreetMap export in GeoJSON.

import type { Random } from '../../random';
import type { Site } from './sites';

const BRANDS = ['Bulle Bleue', 'Lustrala', 'Mousse & Reflets'];
const WASH_TAGS = [
  { automated: 'yes', opening_hours: 'Mo-Sa 08:00-20:00', maxheight: '2.3' },
  { self_service: 'yes', opening_hours: '24/7' },
  { automated: 'yes', self_service: 'yes', opening_hours: '07:00-22:00' },
];

function buildFeature(site: Site, random: Random): object {
  const brand = random.pickItem(BRANDS);
  return {
    type: 'Feature',
    id: `node/${site.number}`,
    geometry: { type: 'Point', coordinates: [site.lng, site.lat] },
    properties: {
      amenity: 'car_wash',
      name: `${brand} ${site.district}`,
      brand,
      'addr:street': site.street,
      'addr:city': site.town.name,
      ...random.pickItem(WASH_TAGS),
    },
  };
}

export function buildCarWashFile(sites: Site[], random: Random): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: sites.map(site => buildFeature(site, random)),
  });
}
