export * from './alert-relations';
export * from './categories';
export { CATEGORIES, type Category, DEFAULT_CATEGORY } from './category-keywords';
export * from './entries';
export * from './matching';
export { getMerchantKey } from './merchant-key';
export * from './suggestions';
export * from './totals';
export * from './transaction';
