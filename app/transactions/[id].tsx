export { TransactionScreen as default } from '@/features/spending';
