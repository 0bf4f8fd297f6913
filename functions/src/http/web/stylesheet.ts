import { colors } from '@/constants/theme';

import assets from './assets.json';

const BASE_RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: ${colors.screenBackground}; color: ${colors.textPrimary};
  font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { flex: 1; }
a { color: inherit; text-underline-offset: 3px; }
img { display: block; }
ul { padding: 0; list-style: none; }
input, select, button { font: inherit; color: inherit; }
:focus-visible { outline: 2px solid ${colors.textPrimary}; outline-offset: 2px; }
.container { width: 100%; max-width: 1080px; margin: 0 auto; padding: 0 16px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; align-content: start; }
.serif { font: 600 1.7rem/1.15 Cormorant, Georgia, serif; }
.meta { color: ${colors.textSecondary}; font-size: .875rem; }
.description { white-space: pre-line; max-width: 640px; }
.link { display: inline-flex; align-items: center; min-height: 48px; }
.icon { flex: none; width: 20px; height: 20px; }
.hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
.button {
  display: flex; align-items: center; justify-content: center; gap: 8px;
  min-height: 52px; padding: 8px 20px; border: 1px solid ${colors.textPrimary}; border-radius: 8px;
  background: ${colors.textPrimary}; color: ${colors.textOnFill};
  text-align: center; text-decoration: none; cursor: pointer;
}
.button.outline { background: none; color: inherit; }
.button.danger { border-color: ${colors.errorText}; background: ${colors.errorText}; }
.button:active, .chip:active { transform: scale(.97); }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.actions > * { flex: 1 1 auto; }
.avatar {
  display: grid; place-items: center; flex: none; width: 44px; height: 44px; border-radius: 50%;
  background: ${colors.avatarBackground}; color: ${colors.accentText}; font-weight: 700; object-fit: cover;
}
.price { color: ${colors.accentText}; font-size: 1.0625rem; font-weight: 700; white-space: nowrap; }
`;

const LAYOUT_RULES = `
.bar { background: ${colors.barBackground}; }
.awning {
  height: 32px;
  background:
    radial-gradient(circle at 18px 14px, ${colors.accentFill} 17.5px, #0000 18px) 0 0 / 72px 32px,
    radial-gradient(circle at 54px 14px, ${colors.avatarBackground} 17.5px, #0000 18px) 0 0 / 72px 32px,
    linear-gradient(90deg, ${colors.accentFill} 50%, ${colors.avatarBackground} 0) 0 0 / 72px 14px repeat-x;
}
.masthead { display: flex; align-items: center; justify-content: space-between; min-height: 56px; }
.masthead .serif { text-decoration: none; }
.masthead .meta { color: ${colors.accentText}; }
footer { margin-top: 32px; padding: 12px 0; border-top: 1px solid ${colors.divider}; }
footer .serif { margin-top: 12px; font-size: 1.45rem; }
footer ul { display: grid; grid-template-columns: 1fr 1fr; }
.pitch { color: ${colors.accentText}; font-weight: 700; }
.message { justify-items: center; max-width: 440px; margin: 0 auto; padding: 48px 16px; text-align: center; }
.message p { color: ${colors.textSecondary}; }
.stall { width: 180px; margin-bottom: 8px; }
.stall::after {
  content: ''; display: block; height: 64px; margin: -8px 17px 0;
  border: solid ${colors.textPrimary}; border-width: 0 2px 16px;
}
.stall .awning { position: relative; }
.document { max-width: 680px; padding-top: 24px; }
.document h1 { font-size: 2.125rem; }
.document h2 { margin-top: 12px; font-size: 1.45rem; }
.document ul { padding-left: 20px; list-style: disc; line-height: 1.5; }
.document li + li { margin-top: 8px; }
.document li::marker { color: ${colors.accentFill}; }
address { font-style: normal; white-space: pre-line; }
form.stack { padding: 16px; border-radius: 12px; background: ${colors.panelBackground}; }
label { display: block; margin-bottom: 4px; font-size: .875rem; }
input, select {
  width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid ${colors.inputBorder};
  border-radius: 4px; background: ${colors.inputBackground};
}
::placeholder { color: ${colors.textSecondary}; }
[aria-invalid=true] { border: 2px solid ${colors.errorText}; }
.error { margin-top: 4px; color: ${colors.errorText}; font-size: .875rem; }
`;

const STORE_RULES = `
.storefront { padding-bottom: 8px; border-bottom: 1px solid ${colors.divider}; }
.storefront .container { gap: 12px; }
.identity { display: flex; align-items: center; gap: 12px; }
.storefront .avatar { width: 64px; height: 64px; font-size: 1.375rem; }
.storefront h1 { font-size: 1.375rem; line-height: 1.25; }
.contact { display: grid; justify-items: center; }
.contact .button { width: 100%; }
.filters { gap: 4px; padding: 16px 0 10px; }
.search { position: relative; }
.search input { padding-right: 48px; }
.search button {
  position: absolute; top: 0; right: 0; display: grid; place-items: center;
  width: 48px; height: 48px; border: 0; background: none; cursor: pointer;
}
.chips { display: flex; gap: 8px; margin: 0 -16px; padding: 0 16px; overflow-x: auto; scrollbar-width: none; }
.chips a { flex: none; text-decoration: none; }
.chip {
  padding: 7px 16px; border: 1px solid ${colors.divider}; border-radius: 999px;
  background: ${colors.inputBackground}; font-size: .875rem;
}
[aria-current] .chip { border-color: ${colors.textPrimary}; background: ${colors.textPrimary}; color: ${colors.textOnFill}; }
.results { margin-bottom: 12px; font-size: 1rem; }
.grid { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 24px 8px; }
.card { position: relative; display: flex; flex-direction: column; gap: 8px; }
.card > :first-child { flex: 1; text-decoration: none; }
.card img { width: 100%; height: auto; aspect-ratio: 1; margin-bottom: 8px; background: ${colors.divider}; object-fit: cover; }
.card h3 { font-size: .875rem; font-weight: 400; }
.card .long { font-size: .8125rem; }
.card .button {
  flex-wrap: wrap; row-gap: 0; min-height: 48px; padding: 4px 8px;
  border-color: ${colors.inputBorder}; font-size: .875rem;
}
.drop {
  position: absolute; top: 8px; left: 8px; padding: 2px 8px; border-radius: 4px;
  background: ${colors.successTint}; color: ${colors.successText}; font-size: .8125rem; font-weight: 700;
}
.pages { max-width: 480px; margin: 32px auto 0; }
`;

const ITEM_RULES = `
.photo { display: block; margin: 0 -16px; background: ${colors.panelBackground}; }
.photo img { width: 100%; height: min(100vw, 45vh); object-fit: cover; }
.thumbnails { display: flex; gap: 8px; margin-top: 8px; }
.thumbnails img { width: 48px; height: 48px; object-fit: cover; }
.thumbnails [aria-current] { outline: 2px solid ${colors.textPrimary}; outline-offset: 1px; }
.summary { gap: 4px; }
.summary p:first-child { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 8px; }
.summary .price { font-size: min(1.75rem, 8vw); }
.summary h1 { font-size: 1.125rem; font-weight: 400; }
.seller { padding: 12px; border: 1px solid ${colors.divider}; border-radius: 4px; background: ${colors.inputBackground}; text-decoration: none; }
.seller div { flex: 1; }
.tip { display: flex; gap: 8px; }
.related { margin-top: 32px; }
.related .pages { margin-top: 8px; }
`;

const PHONE_RULES = `
.order {
  position: fixed; z-index: 1; inset: auto 0 0; padding: 12px 16px;
  border-top: 1px solid ${colors.divider}; background: ${colors.barBackground};
}
body:has(.order) { padding-bottom: 76px; }
html:has(.order) { scroll-padding-bottom: 84px; }
`;

const DESKTOP_RULES = `
footer ul { display: flex; gap: 24px; }
.storefront { padding: 16px 0 24px; }
.storefront .container { grid-template-columns: minmax(0, 1fr) 280px; column-gap: 32px; }
.storefront .avatar { width: 88px; height: 88px; font-size: 2rem; }
.storefront h1 { font-size: 2rem; }
.contact { grid-area: 1 / 2 / span 2; align-content: start; }
.filters { grid-template-columns: 320px minmax(0, 1fr); gap: 24px; padding: 24px 0; }
.chips { flex-wrap: wrap; row-gap: 0; }
.grid { grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 32px 16px; }
.item { grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 40px; padding-top: 32px; }
.photo { margin: 0; }
.photo img { height: auto; aspect-ratio: 1; object-fit: contain; }
.summary .price { font-size: 2.125rem; }
.summary h1 { font-size: 1.375rem; }
`;

function buildFontFace(family: string, weight: number, url: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
}

/** Builds the CSS that every page inlines, which saves a round trip on a slow connection. */
export function buildStylesheet(assetPath: string): string {
  const { regularFont, boldFont, serifFont } = assets.files;
  return [
    buildFontFace('Inter', 400, `${assetPath}/${regularFont.fileName}`),
    buildFontFace('Inter', 700, `${assetPath}/${boldFont.fileName}`),
    buildFontFace('Cormorant', 600, `${assetPath}/${serifFont.fileName}`),
    BASE_RULES,
    LAYOUT_RULES,
    STORE_RULES,
    ITEM_RULES,
    `@media (max-width: 719.9px) { ${PHONE_RULES} }`,
    `@media (min-width: 720px) { ${DESKTOP_RULES} }`,
  ]
    .join('')
    .replace(/\s*([{};])\s*/g, '$1')
    .replace(/([:,])\s+/g, '$1');
}
