export * from './refresh';
export * from './sync-now';
