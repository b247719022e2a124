export * from './app-context';
export * from './useGoBack';
export * from './useLocaleTag';
export * from './usePermission';
export * from './useToday';
