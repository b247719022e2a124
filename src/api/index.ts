export * from './account-api';
export { ApiError, type ApiErrorCode } from './api-error';
export { createHttpClient } from './http';
export * from './sign-in-api';
export type * from './types';
