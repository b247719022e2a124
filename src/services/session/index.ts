export * from './delete-account';
export { eraseDeletedAccounts } from './erase-account';
export * from './session';
export * from './sign-in';
