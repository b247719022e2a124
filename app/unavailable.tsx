export { UnavailableScreen as default } from '@/features/app';
