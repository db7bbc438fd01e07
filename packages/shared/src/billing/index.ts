export * from './errorCodes';
export * from './types';
