export { OtherStoreListings } from './OtherStoreListings';
export { SearchScreen } from './SearchScreen';
