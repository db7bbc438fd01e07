export * from './errorCodes';
export * from './help';
