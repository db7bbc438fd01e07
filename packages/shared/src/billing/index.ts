export * from './charges';
export * from './errorCodes';
export * from './invoices';
export * from './schemas';
export * from './types';
