export * from './energy';
export * from './errorCodes';
export * from './schemas';
export * from './tripCosts';
export * from './types';
export * from './vehicles';
