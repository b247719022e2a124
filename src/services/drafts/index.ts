export { CONVERSION_FAILED } from './convert';
export * from './edit';
export { getFormContext } from './form-context';
export * from './import';
export { resumeDrafts } from './queue';
export * from './save';
