/** A tag car park with a connected barrier, 100 m north of the preview's start. */
export const DEMO_TAG_CAR_PARK = {
  bnlsId: '69381-P-901',
  name: 'Parking des Soyeux',
  address: '8 rue des Soyeux, 69001 Lyon',
  lat: 45.7649,
  lng: 4.8357,
  capacity: 420,
  maxHeightCm: 190,
  priceCentsByMaxHours: { 1: 240, 2: 460, 3: 660, 4: 840, 24: 2400 },
  barrierRef: 'GATE-69381-P-901',
  intercomPhone: '+33465710142',
} as const;
