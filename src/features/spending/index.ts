export { BookkeepingGroup } from './components/BookkeepingGroup';
export { SpendingHero } from './components/SpendingHero';
export { PasteMessageScreen } from './screens/PasteMessageScreen';
export { SpendingScreen } from './screens/SpendingScreen';
export { TransactionScreen } from './screens/TransactionScreen';
