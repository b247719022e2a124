export { PermissionCards } from './components/PermissionCards';
export { SpreadsheetChoice, SpreadsheetSubmitButton } from './components/SpreadsheetChoice';
export { useSpreadsheetChoice, type SpreadsheetChoiceState } from './hooks/useSpreadsheetChoice';
export { PermissionsSetupScreen } from './screens/PermissionsSetupScreen';
export { SpreadsheetSetupScreen } from './screens/SpreadsheetSetupScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
