export function registerPlacesCommands(): void {}
