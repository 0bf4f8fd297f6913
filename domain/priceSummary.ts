import type { Listing } from './listing';

export interface PriceSummary {
  lowestPriceMinor: number;
  medianPriceMinor: number;
  highestPriceMinor: number;
  itemCount: number;
  storeCount: number;
}

/** Summarises the prices of `listings`. Fewer than two give null, as there is no comparison. */
export function summarizePrices(listings: readonly Listing[]): PriceSummary | null {
  if (listings.length < 2) return null;
  const prices = listings.map(({ price_minor }) => price_minor).sort((a, b) => a - b);
  const getPrice = (index: number) => prices.at(index) ?? 0;
  const middleIndex = (prices.length - 1) / 2;
  const middleSum = getPrice(Math.floor(middleIndex)) + getPrice(Math.ceil(middleIndex));
  return {
    lowestPriceMinor: getPrice(0),
    medianPriceMinor: Math.round(middleSum / 2),
    highestPriceMinor: getPrice(-1),
    itemCount: listings.length,
    storeCount: new Set(listings.map(({ store }) => store.id)).size,
  };
}
