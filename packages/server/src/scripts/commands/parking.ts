export function registerParkingCommands(): void {}
