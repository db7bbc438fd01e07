export * from './errorCodes';
export * from './phone';
export * from './schemas';
export * from './types';
