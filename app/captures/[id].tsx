export { DetailScreen as default } from '@/features/history';
