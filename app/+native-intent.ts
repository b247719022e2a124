export { redirectSystemPath } from '@/device/system-links';
