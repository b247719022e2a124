export * from './app-context';
export * from './usePermission';
