export function registerTripsCommands(): void {}
