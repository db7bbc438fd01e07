import { buildNavigationUrl } from '../navigationUrl';

const ANDROID = { OS: 'android', Version: 35 };
const destination = { label: 'Café & Gare (P1)', lat: 45.76, lng: 4.86 };
const trip = {
  destination,
  origin: { lat: 48.4, lng: -4.5 },
  avoidTolls: true,
};

test('Waze gets the destination and avoid_tolls', () => {
  expect(buildNavigationUrl('waze', trip, ANDROID)).toBe(
    'https://waze.com/ul?ll=45.760000,4.860000&navigate=yes&avoid_tolls=true'
  );
});

test('Google Maps gets the origin, destination and avoid=tolls', () => {
  expect(buildNavigationUrl('google_maps', trip, ANDROID)).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=48.400000,-4.500000&destination=45.760000,4.860000&travelmode=driving&avoid=tolls'
  );
});

test('absent options add no parameter', () => {
  const request = { destination, avoidTolls: false };
  expect(buildNavigationUrl('google_maps', request, ANDROID)).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=45.760000,4.860000&travelmode=driving'
  );
});

test.each(['18.4', '18.10.1', '26.0'])('iOS %s gets a unified URL', Version => {
  expect(buildNavigationUrl('system_maps', trip, { OS: 'ios', Version })).toBe(
    'https://maps.apple.com/directions?source=48.400000,-4.500000&destination=45.760000,4.860000&mode=driving&avoid=tolls'
  );
});

test.each(['17.7', '18.3.2'])('iOS %s gets a legacy map link', Version => {
  expect(buildNavigationUrl('system_maps', trip, { OS: 'ios', Version })).toBe(
    'https://maps.apple.com/?saddr=48.400000,-4.500000&daddr=45.760000,4.860000&dirflg=d'
  );
});

test('Android gets a geo: link with an escaped label', () => {
  expect(buildNavigationUrl('system_maps', trip, ANDROID)).toBe(
    'geo:45.760000,4.860000?q=45.760000,4.860000(Caf%C3%A9%20%26%20Gare%20P1)'
  );
});

test('a longitude near zero is not written with an exponent', () => {
  const request = { destination: { ...destination, lng: 1e-7 } };
  expect(buildNavigationUrl('waze', request, ANDROID)).toContain(',0.000000&');
});
