export { SyncScreen } from './screens/SyncScreen';
