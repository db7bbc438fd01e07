export async function loadReservationsDemo(): Promise<void> {}
