export { ChangeSpreadsheetScreen } from './screens/ChangeSpreadsheetScreen';
export { DeletingAccountScreen } from './screens/DeletingAccountScreen';
export { ExportScreen } from './screens/ExportScreen';
export { PermissionsScreen } from './screens/PermissionsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
