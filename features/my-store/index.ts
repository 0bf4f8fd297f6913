export { MyStoreHeader, MyStoreScreen } from './MyStoreScreen';
