export async function loadTripsDemo(): Promise<void> {}
