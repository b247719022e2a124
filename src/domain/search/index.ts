export * from './capture-filter';
export * from './day-sections';
export * from './search-text';
