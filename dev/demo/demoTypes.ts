import type { ItemStatus } from '@/domain/item';
import type { BusinessType, Category } from '@/domain/taxonomy';

interface DemoItemOptions {
  description?: string;
  stock?: number;
  barcode?: string;
  /** The price before a drop, in major units. */
  previousPrice?: number;
  status?: ItemStatus;
  /** Fluent Emoji names of the pictures after the cover. */
  extraPictures?: string[];
}

/** `price` is in major units, and `picture` is a Fluent Emoji name. */
export type DemoItem = [
  name: string,
  price: number,
  category: Category,
  picture: string,
  options?: DemoItemOptions,
];

export interface DemoStore {
  slug: string;
  name: string;
  businessType: BusinessType;
  district: string;
  /** The seller's sign-in and WhatsApp number. */
  phone: string;
  description: string;
  logoPicture?: string;
  items: DemoItem[];
}

export interface DemoCity {
  name: string;
  countryCode: string;
  stores: DemoStore[];
}
