// Builders of minimal valid records in each feed format.

export const DIJON = { lat: 47.32, lng: 5.04 };

export function buildPriceXml(
  value: string,
  { name = 'Gazole', time = '2026-07-01 08:00:00' } = {}
): string {
  return `<prix nom="${name}" maj="${time}" valeur="${value}"/>`;
}

export function buildStationXml({
  id = 1,
  lat = DIJON.lat,
  lng = DIJON.lng,
  content = buildPriceXml('1.800'),
} = {}): string {
  return `<pdv id="${id}" latitude="${Math.round(lat * 1e5)}" longitude="${Math.round(lng * 1e5)}" cp="21000" pop="R"><adresse>${id} allée du Pré</adresse><ville>DIJON</ville>${content}</pdv>`;
}

/** The first station is on line 3. */
export function buildFuelFeed(...stations: string[]): Buffer {
  const lines = [
    '<?xml version="1.0" encoding="ISO-8859-1"?>',
    '<pdv_liste>',
    ...stations,
    '</pdv_liste>',
  ];
  return Buffer.from(lines.join('\n'), 'latin1');
}

export const WASH_SERVICE_XML =
  '<services><service>Lavage automatique</service></services>';

export function buildIrveRow(overrides: Record<string, string> = {}) {
  return {
    nom_enseigne: 'Wattelia',
    nom_station: 'Gare',
    adresse_station: '1 cour de la Gare, 21000 Dijon',
    coordonneesXY: `[${DIJON.lng}, ${DIJON.lat}]`,
    id_pdc_itinerance: 'FRWATE1',
    puissance_nominale: '22',
    prise_type_2: 'true',
    prise_type_combo_ccs: 'false',
    gratuit: 'false',
    tarification: '',
    horaires: '24/7',
    date_maj: '2026-06-01',
    ...overrides,
  };
}

export function buildEvse(overrides: object = {}, connector: object = {}) {
  return {
    uid: '1',
    evse_id: 'FR*WAT*E1',
    status: 'AVAILABLE',
    last_updated: '2026-06-01T00:00:00Z',
    connectors: [
      {
        standard: 'IEC_62196_T2',
        power_type: 'AC_3_PHASE',
        voltage: 230,
        amperage: 16,
        tariff_id: 'T1',
        ...connector,
      },
    ],
    ...overrides,
  };
}

export function buildLocation(overrides: object = {}) {
  return {
    id: 'L1',
    name: 'Wattelia Gare',
    address: '1 cour de la Gare',
    city: 'Dijon',
    coordinates: { latitude: String(DIJON.lat), longitude: String(DIJON.lng) },
    operator: { name: 'Wattelia' },
    evses: [buildEvse()],
    ...overrides,
  };
}

export function buildCarParkRow(overrides: Record<string, string> = {}) {
  return {
    id: '21231-P-001',
    nom: 'Halles',
    adresse: '2 rue des Halles',
    gratuit: '0',
    nb_places: '250',
    hauteur_max: '190',
    Xlong: String(DIJON.lng),
    Ylat: String(DIJON.lat),
    tarif_1h: '1.50',
    tarif_2h: '',
    tarif_24h: '12',
    ...overrides,
  };
}

export function buildWashFeature(overrides: object = {}) {
  return {
    type: 'Feature',
    id: 'node/1',
    geometry: { type: 'Point', coordinates: [DIJON.lng, DIJON.lat] },
    properties: { amenity: 'car_wash', name: 'Lustrala', self_service: 'yes' },
    ...overrides,
  };
}

export function buildFeatureCollection(...features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
