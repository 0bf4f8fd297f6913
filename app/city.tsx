export { CityChoiceScreen as default } from '@/features/home';
