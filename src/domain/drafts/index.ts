export * from './flags';
export * from './form-values';
