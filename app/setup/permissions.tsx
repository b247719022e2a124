export { PermissionsSetupScreen as default } from '@/features/onboarding';
