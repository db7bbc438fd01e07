export * from './errorCodes';
export * from './rules';
export * from './schemas';
export * from './types';
