export * from './dataCredits';
export * from './openingHours';
export * from './rules';
export * from './schemas';
export * from './types';
export * from './vocabulary';
