import { CURRENCY_CODES, getCurrency } from './currency';
import { foldCaseAndAccents } from './typedText';

function foldMarker(text: string): string {
  return foldCaseAndAccents(text).replace(/[ .:]/g, '');
}

function listMarkers(text: string): string[] {
  return text.split(/\s+/).map(foldMarker);
}

/** Names and abbreviations that denote money in any country, and words that only frame a price. */
const CURRENCY_WORDS = new Set(
  listMarkers(`f fr frs frcs franc francs cfa fcfa f/cfa f-cfa frcfa frscfa francscfa franccfa cfp
   fcfp fc fg frw frws rwf fbu naira nairas cedi cedis ghc ghcedis sh shs ksh kshs tsh tshs ush ushs
   ugsh ugshs shilling shillings shilingi bob /= /- =/ = dh dhs dirham dirhams dt da dinar dinars ar
   ariary birr kwacha kwanza kwanzas metical meticais escudo escudos rand rands pula dalasi dalasis
   leone leones nle ouguiya ouguiyas le pound pounds livre livres dollar dollars dolar dolares euro
   euros peso pesos real reais rs rupee rupees roupie roupies rp rupiah riyal riyals rial rials tl
   lira rmb yuan yen ৳ ฿ ៛ ֏ ؋ ﷼ 円 元 원 руб грн ብር
   دم درهم دراهم دت دج دينار جم ج جس جنيه جنية أوقية اوقية رس ريال دك دل
   price prix precio preco only ttc de`),
);

/** Markers that denote money only in one currency, such as "N" and "#" typed for "₦". */
const LOCAL_MARKERS: Readonly<Record<string, string>> = {
  AOA: 'akz kzs',
  BOB: 'boliviano bolivianos',
  CDF: 'congolais',
  CRC: '¢ colon colones',
  CVE: 'ecv',
  DZD: 'algerien algeriens',
  GHS: '¢ gh¢ gh c ghana',
  GNF: 'guineen guineens',
  GTQ: 'quetzal quetzales',
  HNL: 'lps lempira lempiras',
  HTG: 'gde gdes gourde gourdes',
  KES: '/ kenya kenyan',
  LRD: 'ld',
  MAD: 'marocain marocains',
  MMK: 'k',
  MWK: 'k',
  MXN: 'mn',
  MZN: 'mts mtn',
  NGN: 'n # =n=',
  NIO: 'cordoba cordobas',
  PEN: 'sol soles',
  PHP: 'p',
  PYG: 'g gs guarani guaranies',
  RWF: 'rf',
  SOS: 'shso',
  TND: 'd tunisien tunisiens',
  TZS: '/',
  UGX: '/',
  UYU: '$u',
  VES: 'bss bolivar bolivares',
  VND: 'd đ',
  ZMW: 'zk',
};

/** A currency sign with an optional country prefix or suffix: "€", "GH₵", "$US". */
const CURRENCY_SIGN_PATTERN = /^[a-z]{0,3}[$£¥\u20a0-\u20c0](us|ca)?$/;

function isSingleMarker(marker: string, currencyCode: string): boolean {
  const localMarkers = LOCAL_MARKERS[currencyCode];
  return (
    marker === foldMarker(getCurrency(currencyCode).symbol) ||
    CURRENCY_WORDS.has(marker) ||
    CURRENCY_SIGN_PATTERN.test(marker) ||
    CURRENCY_CODES.includes(marker.toUpperCase()) ||
    (localMarkers !== undefined && listMarkers(localMarkers).includes(marker))
  );
}

/** Whether `text`, typed beside an amount in `currencyCode`, is blank or only names a currency. */
export function isCurrencyMarker(text: string, currencyCode: string): boolean {
  const words = listMarkers(text).filter(Boolean);
  return (
    isSingleMarker(words.join(''), currencyCode) ||
    words.every((word) => isSingleMarker(word, currencyCode))
  );
}
