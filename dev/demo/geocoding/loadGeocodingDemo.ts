export async function loadGeocodingDemo(): Promise<void> {}
