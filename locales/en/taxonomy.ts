import type { BusinessType, Category } from '@/domain/taxonomy';

export const categories: Record<Category, string> = {
  phones: 'Phones',
  fashion: 'Fashion',
  food: 'Food',
  shoes: 'Shoes',
  beauty: 'Beauty',
  computers: 'Computers',
  appliances: 'Appliances',
  furniture: 'Furniture',
  spare_parts: 'Spare parts',
  building_materials: 'Building materials',
  real_estate: 'Real estate',
  services: 'Services',
  other: 'Other',
};

export const businessTypes: Record<BusinessType, string> = {
  shop: 'Shop',
  grocery: 'Grocery store',
  tailor: 'Tailor',
  restaurant: 'Restaurant',
  street_food: 'Street food stall',
  bakery: 'Bakery',
  salon: 'Salon',
  pharmacy: 'Pharmacy',
  hardware: 'Hardware store',
  workshop: 'Workshop',
  mechanic: 'Mechanic',
  carpenter: 'Carpenter',
  gas_station: 'Gas station',
  real_estate: 'Real estate agency',
  other: 'Other business',
};
