export function registerGeocodingCommands(): void {}
