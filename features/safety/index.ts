export { BlockedStoresScreen } from './BlockedStoresScreen';
export { ReportButton } from './ReportButton';
export { StoreMenuButton } from './StoreMenuButton';
