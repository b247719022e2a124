export * from './delete-account';
export * from './session';
export * from './sign-in';
