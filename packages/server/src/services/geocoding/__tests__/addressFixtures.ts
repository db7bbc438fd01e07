export function buildBanRow(overrides: Record<string, string | number> = {}) {
  return {
    numero: 12,
    rep: '',
    nom_voie: 'Rue Victor Hugo',
    code_postal: '69002',
    code_insee: '69382',
    nom_commune: 'Lyon 2e Arrondissement',
    nom_ancienne_commune: '',
    lon: 4.8305,
    lat: 45.7555,
    source_position: 'commune',
    ...overrides,
  };
}

export function buildBestRow(overrides: Record<string, string | number> = {}) {
  return {
    'EPSG:3812_x': 650_000,
    'EPSG:3812_y': 670_000,
    'EPSG:4326_lat': 50.8462,
    'EPSG:4326_lon': 4.3665,
    box_number: '',
    house_number: '16',
    municipality_id: '21004',
    municipality_name_fr: 'Bruxelles',
    municipality_name_nl: 'Brussel',
    postcode: '1000',
    postname_nl: '',
    streetname_fr: 'Rue de la Loi',
    streetname_nl: 'Wetstraat',
    region_code: 'BE-BRU',
    status: 'current',
    ...overrides,
  };
}
