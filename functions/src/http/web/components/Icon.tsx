/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';

import assets from '../assets.json';

/** Every card shows the WhatsApp logo, so a page defines it once for `Icon` to refer to. */
export function WhatsAppSymbol() {
  return (
    <svg class="hidden" aria-hidden="true">
      <symbol id="whatsapp">{raw(assets.icons['logo-whatsapp'])}</symbol>
    </svg>
  );
}

export function Icon({ name }: { name: keyof typeof assets.icons }) {
  return (
    <svg class="icon" viewBox="0 0 512 512" aria-hidden="true">
      {name === 'logo-whatsapp' ? <use href="#whatsapp" /> : raw(assets.icons[name])}
    </svg>
  );
}
