export * from './account-state';
export * from './capture';
export * from './contact';
export * from './draft';
export * from './message';
export * from './outbox-job';
export * from './sync-settings';
export * from './transaction';
