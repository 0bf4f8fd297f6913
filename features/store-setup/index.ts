export { EditStoreScreen } from './EditStoreScreen';
export { OpenStoreScreen } from './OpenStoreScreen';
