export { loadSession } from '../session';
export * from './app';
