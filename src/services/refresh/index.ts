export { readAllRows } from './read-rows';
export * from './refresh';
export * from './sync-now';
