export * from './enqueue';
export { flushOutbox, holdOutbox } from './flush';
export { retryFailedJobs, skipBackoff } from './retry';
export { startOutboxScheduler } from './scheduler';
