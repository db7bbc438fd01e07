export async function loadBillingDemo(): Promise<void> {}
