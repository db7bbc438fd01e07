export function registerSupportCommands(): void {}
