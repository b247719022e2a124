export { PasteMessageScreen as default } from '@/features/spending';
