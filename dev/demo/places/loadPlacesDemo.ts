export async function loadPlacesDemo(): Promise<void> {}
