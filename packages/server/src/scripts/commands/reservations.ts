export function registerReservationsCommands(): void {}
