export * from './calendar';
export * from './geo';
export * from './money';
export * from './parisTime';
export * from './schemas';
export * from './text';
export * from './types';
