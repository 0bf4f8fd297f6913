import type { BusinessType, Category } from '@/domain/taxonomy';

export const categories: Record<Category, string> = {
  phones: 'Téléphones',
  fashion: 'Mode',
  food: 'Alimentation',
  shoes: 'Chaussures',
  beauty: 'Beauté',
  computers: 'Informatique',
  appliances: 'Électroménager',
  furniture: 'Meubles',
  spare_parts: 'Pièces détachées',
  building_materials: 'Matériaux de construction',
  real_estate: 'Immobilier',
  services: 'Services',
  other: 'Autre',
};

export const businessTypes: Record<BusinessType, string> = {
  shop: 'Boutique',
  grocery: 'Alimentation',
  tailor: 'Couture',
  restaurant: 'Restaurant',
  street_food: 'Cuisine de rue',
  bakery: 'Boulangerie',
  salon: 'Salon de coiffure',
  pharmacy: 'Pharmacie',
  hardware: 'Quincaillerie',
  workshop: 'Atelier',
  mechanic: 'Mécanicien',
  carpenter: 'Menuisier',
  gas_station: 'Station-service',
  real_estate: 'Agence immobilière',
  other: 'Autre activité',
};
