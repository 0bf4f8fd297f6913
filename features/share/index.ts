export { ShareCatalogueScreen } from './ShareCatalogueScreen';
