/** The Android notification channel that the app creates and each price-drop push names. */
export const PRICE_DROP_CHANNEL_ID = 'price-drops';
