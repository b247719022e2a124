export * from './region';
export * from './scale';
