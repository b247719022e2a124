export { RootLayout as default, ErrorScreen as ErrorBoundary } from '@/features/app';
