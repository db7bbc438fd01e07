export * from './errorCodes';
export * from './vehicles';
