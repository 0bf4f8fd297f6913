export { MyItemsScreen } from './MyItemsScreen';
