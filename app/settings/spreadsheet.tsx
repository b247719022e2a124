export { ChangeSpreadsheetScreen as default } from '@/features/settings';
