export { FavouritesScreen } from './FavouritesScreen';
export { FollowButton } from './FollowButton';
