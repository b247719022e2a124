export { SpreadsheetSetupScreen as default } from '@/features/onboarding';
