// Writes generated charging places in the static IRVE format.

import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import type { Random } from '../../random';
import type { Site } from './sites';

const NETWORKS = [
  { brand: 'Bornéo Ville', powerKw: 22, price: '0,39 €/kWh' },
  { brand: 'Bornéo Ville', powerKw: 7.4, price: '0,32 €/kWh' },
  { brand: 'Wattelia', powerKw: 50, price: '' },
  { brand: 'Wattelia', powerKw: 150, price: '0,55 €/kWh' },
  { brand: 'Marchéo', powerKw: 11, price: '', isFree: true },
];

function buildPointRows(site: Site, random: Random): object[] {
  const { brand, powerKw, price, isFree = false } = random.pickItem(NETWORKS);
  return Array.from({ length: random.nextInteger(2, 4) }, (_, index) => ({
    nom_enseigne: brand,
    nom_station: `${brand} ${site.district}`,
    adresse_station: `${site.street}, ${site.town.name}`,
    coordonneesXY: `[${site.lng.toFixed(6)}, ${site.lat.toFixed(6)}]`,
    id_pdc_itinerance: `FRZZZE${site.number}P${index}`,
    puissance_nominale: powerKw,
    prise_type_ef: String(powerKw < 11),
    prise_type_2: String(powerKw < 50),
    prise_type_combo_ccs: String(powerKw >= 50),
    prise_type_chademo: String(powerKw === 50 && index === 0),
    gratuit: String(isFree),
    tarification: price,
    horaires: isFree ? 'Mo-Sa 08:30-20:00' : '24/7',
    restriction_gabarit: isFree ? 'Hauteur maximale 2m10' : 'Aucune',
    date_maj: '2026-06-01',
  }));
}

export function buildIrveFile(sites: Site[], random: Random): string {
  return formatCsv(sites.flatMap(site => buildPointRows(site, random)));
}
