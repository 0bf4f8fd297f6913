export { DeletionScreen } from './DeletionScreen';
export { SettingsScreen } from './SettingsScreen';
