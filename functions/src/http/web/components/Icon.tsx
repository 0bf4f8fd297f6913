/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';

import assets from '../assets.json';

/** Defines each icon once per page, for `Icon` to refer to. */
export function IconDefinitions() {
  return (
    <svg class="hidden" aria-hidden="true">
      {Object.entries(assets.icons).map(([name, markup]) => (
        <symbol id={name} viewBox="0 0 512 512">
          {raw(markup)}
        </symbol>
      ))}
    </svg>
  );
}

export function Icon({ name }: { name: keyof typeof assets.icons }) {
  return (
    <svg class="icon" aria-hidden="true">
      <use href={`#${name}`} />
    </svg>
  );
}
