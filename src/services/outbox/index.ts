export * from './enqueue';
export { flushOutbox, holdOutbox } from './flush';
export { retryFailedJobs, skipBackoff, skipPause } from './retry';
export { startOutboxScheduler } from './scheduler';
