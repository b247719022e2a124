export { DeletingAccountScreen as default } from '@/features/settings';
