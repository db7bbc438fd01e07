export * from './errorCodes';
export * from './help';
export * from './rules';
export * from './schemas';
export * from './types';
