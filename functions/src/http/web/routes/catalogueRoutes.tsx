/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { HttpsError } from 'firebase-functions/https';
import { Hono } from 'hono';

import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
import { CATEGORIES } from '@/domain/taxonomy';
import { normalizeTypedText } from '@/domain/typedText';

import type { ServerContext } from '../../../dependencies';
import {
  findListing,
  findStore,
  readListingPage,
  readRelatedListings,
  type StoreFilter,
} from '../catalogueQueries';
import type { WebEnvironment } from '../pageContext';
import { ItemPage } from '../pages/ItemPage';
import { MessagePage } from '../pages/MessagePage';
import { StorePage } from '../pages/StorePage';

/** Returns the slug or id in a link, without the punctuation of the sentence it was copied from. */
function parseLinkKey(pathSegment: string): string | null {
  return /^([a-z\d][\w-]{0,127})[.,;:!?)]*$/i.exec(normalizeTypedText(pathSegment))?.[1] ?? null;
}

function parseStoreFilter(query: Record<string, string>): StoreFilter {
  const searchText = normalizeTypedText(query.q ?? '');
  const category = CATEGORIES.find((candidate) => candidate === query.category);
  return {
    searchText,
    category: searchText ? null : (category ?? null),
    cursor: query.after || null,
  };
}

export function createCatalogueRoutes({ firestore }: ServerContext) {
  const routes = new Hono<WebEnvironment>();

  routes.get('/s/:slug', async (context) => {
    const { page } = context.var;
    const slug = parseLinkKey(context.req.param('slug'));
    const store = slug && (await findStore(firestore, slug.toLowerCase()));
    if (!store) {
      const { unavailableTitle, unavailableMessage } = page.text.catalogue.store;
      return context.html(
        <MessagePage page={page} title={unavailableTitle} message={unavailableMessage} />,
        404,
      );
    }

    const filter = parseStoreFilter(context.req.query());
    if (filter.searchText.length > MAX_SEARCH_TEXT_LENGTH) {
      return context.html(
        <StorePage page={page} store={store} filter={filter} listings={[]} cursor={null} />,
        400,
      );
    }
    try {
      const listingPage = await readListingPage(firestore, store.id, filter);
      return context.html(<StorePage page={page} store={store} filter={filter} {...listingPage} />);
    } catch (error) {
      if (!(error instanceof HttpsError && filter.cursor)) throw error;
      // A link whose cursor was cut off in a chat still leads to the first page.
      const query = { q: filter.searchText, category: filter.category };
      return context.redirect(page.buildLink(`/s/${store.slug}`, query));
    }
  });

  routes.get('/i/:id', async (context) => {
    const { page } = context.var;
    const itemId = parseLinkKey(context.req.param('id'));
    const listing = itemId && (await findListing(firestore, itemId));
    if (!listing) {
      const { catalogue, common } = page.text;
      return context.html(
        <MessagePage
          page={page}
          title={common.noLongerAvailable}
          message={catalogue.item.unavailableMessage}
        />,
        404,
      );
    }
    return context.html(
      <ItemPage
        page={page}
        listing={listing}
        relatedListings={await readRelatedListings(firestore, listing)}
        photoNumber={Number(context.req.query('photo'))}
      />,
    );
  });

  return routes;
}
