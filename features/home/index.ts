export { CityChoiceScreen } from './CityChoiceScreen';
export { HomeScreen } from './HomeScreen';
