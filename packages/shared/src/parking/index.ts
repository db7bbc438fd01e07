export * from './errorCodes';
export * from './pricing';
export * from './rules';
export * from './schemas';
export * from './types';
