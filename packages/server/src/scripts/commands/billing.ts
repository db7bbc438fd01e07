export function registerBillingCommands(): void {}
