import { CURRENCY_CODES, getCurrency } from './currency';
import { foldText } from './typedText';

/** Names and abbreviations that denote money in any country, in the form of `foldMarker`. */
const CURRENCY_WORDS = new Set(
  `f fr frs franc francs cfa fcfa frcfa frscfa francscfa franccfa cfp fcfp fc fg frw rwf fbu
   naira nairas cedi cedis ghc ghcedis sh shs ksh kshs tsh tshs ush ushs ugsh shilling shillings
   bob /= /- =/ dh dhs dirham dirhams dt da dinar dinars ar ariary birr kwacha kwanza kwanzas
   metical meticais rand rands pula dalasi dalasis leone leones nle ouguiya le pound pounds livre
   livres dollar dollars euro euros peso pesos real reais rs rupee rupees roupie roupies rp rupiah
   riyal riyals rial rials tl lira rmb yuan yen ৳ ฿ ៛ ֏ ؋ ﷼ 円 元 원 руб грн
   دم درهم دت دج دينار جم ج جنيه رس ريال دك دل`.split(/\s+/),
);

/** Markers that denote money only in one currency, such as "N" and "#" typed for "₦". */
const LOCAL_MARKERS: Readonly<Record<string, readonly string[]>> = {
  NGN: ['n', '#'],
  GHS: ['¢', 'gh¢', 'gh', 'c'],
  CRC: ['¢'],
  MWK: ['k'],
  MMK: ['k'],
  PHP: ['p'],
  TND: ['d'],
  VND: ['d', 'đ'],
};

/** A currency sign with an optional country prefix or suffix: "€", "GH₵", "$US". */
const CURRENCY_SIGN_PATTERN = /^[a-z]{0,3}[$£¥\u20a0-\u20c0](us|ca)?$/;

function foldMarker(text: string): string {
  return foldText(text).replace(/[ .]/g, '');
}

function isSingleMarker(marker: string, currencyCode: string): boolean {
  return (
    marker === foldMarker(getCurrency(currencyCode).symbol) ||
    CURRENCY_WORDS.has(marker) ||
    CURRENCY_SIGN_PATTERN.test(marker) ||
    CURRENCY_CODES.includes(marker.toUpperCase()) ||
    (LOCAL_MARKERS[currencyCode]?.includes(marker) ?? false)
  );
}

/** Whether `text`, typed beside an amount in `currencyCode`, is blank or only names a currency. */
export function isCurrencyMarker(text: string, currencyCode: string): boolean {
  const words = text.split(' ').map(foldMarker).filter(Boolean);
  return (
    isSingleMarker(words.join(''), currencyCode) ||
    words.every((word) => isSingleMarker(word, currencyCode))
  );
}
