/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
import { buildStoreUrl } from '@/domain/links';
import type { PublicStore } from '@/domain/listing';
import { formatAmount } from '@/domain/money';

import type { ListingPage, StoreFilter } from '../catalogueQueries';
import { Icon } from '../components/Icon';
import { Layout } from '../components/Layout';
import { ListingGrid } from '../components/ListingGrid';
import { Message } from '../components/Message';
import { formatStoreSummary, Storefront } from '../components/Storefront';
import type { PageContext } from '../pageContext';
import { describeLocalBusiness } from '../structuredData';
import { fillTemplate } from '../text';

const PREVIEWED_LISTING_COUNT = 3;

interface StorePageProps extends ListingPage {
  page: PageContext;
  store: PublicStore;
  filter: StoreFilter;
}

/** Links to a part of the catalogue, scrolled past the store's header. */
function buildCatalogueLink({ page, store }: StorePageProps, filter: Partial<StoreFilter>): string {
  const query = { q: filter.searchText, category: filter.category, after: filter.cursor };
  return `${page.buildLink(`/s/${store.slug}`, query)}#items`;
}

function SearchForm(props: StorePageProps) {
  const { page, filter } = props;
  const text = page.text.web.store;
  return (
    <form class="search" role="search" action={buildCatalogueLink(props, {})}>
      <input
        type="search"
        name="q"
        value={filter.searchText}
        maxlength={MAX_SEARCH_TEXT_LENGTH}
        placeholder={text.searchLabel}
        aria-label={text.searchLabel}
      />
      <input type="hidden" name="lang" value={page.language} />
      <button aria-label={text.searchButton}>
        <Icon name="search-outline" />
      </button>
    </form>
  );
}

function CategoryLinks(props: StorePageProps) {
  const { page, store, filter } = props;
  return (
    <nav class="chips" aria-label={page.text.web.store.categories}>
      {[null, ...store.categories].map((category) => (
        <a
          class="link"
          href={buildCatalogueLink(props, { category })}
          aria-current={!filter.searchText && category === filter.category ? 'page' : undefined}
        >
          <span class="chip">
            {category ? page.text.categories[category] : page.text.common.all}
          </span>
        </a>
      ))}
    </nav>
  );
}

function PageLinks(props: StorePageProps) {
  const { page, filter, cursor } = props;
  const text = page.text.web.store;
  if (!cursor && !filter.cursor) return null;
  return (
    <nav class="actions pages" aria-label={text.pages}>
      {filter.cursor && (
        <a class="button outline" href={buildCatalogueLink(props, { ...filter, cursor: null })}>
          {text.firstPage}
        </a>
      )}
      {cursor && (
        <a class="button" rel="next" href={buildCatalogueLink(props, { ...filter, cursor })}>
          {text.nextPage}
        </a>
      )}
    </nav>
  );
}

function EmptyResults(props: StorePageProps) {
  const { page, filter } = props;
  const { catalogue, web } = page.text;
  if (!filter.searchText && !filter.category && !filter.cursor) {
    const { emptyTitle, emptyMessage } = catalogue.store;
    return <Message headingTag="h2" title={emptyTitle} message={emptyMessage} />;
  }
  const searchMessage =
    filter.searchText.length > MAX_SEARCH_TEXT_LENGTH
      ? fillTemplate(web.store.queryTooLong, { maxLength: MAX_SEARCH_TEXT_LENGTH })
      : web.store.noMatchMessage;
  const isFirstSearchPage = filter.searchText && !filter.cursor;
  return (
    <Message
      headingTag="h2"
      title={isFirstSearchPage ? web.store.noMatchTitle : web.store.noMoreTitle}
      message={isFirstSearchPage ? searchMessage : web.store.noMoreMessage}
    >
      <a class="button outline" href={buildCatalogueLink(props, {})}>
        {catalogue.home.showAll}
      </a>
    </Message>
  );
}

function buildMetadata({ page, store, listings }: StorePageProps) {
  const { publicBaseUrl } = page.settings;
  const offers = listings
    .slice(0, PREVIEWED_LISTING_COUNT)
    .map(({ name, price_minor, currency }) => `${name} ${formatAmount(price_minor, currency)}`);
  return {
    canonicalUrl: buildStoreUrl(publicBaseUrl, store.slug),
    description: [formatStoreSummary(page, store), ...offers].join(' · '),
    imageUrl: listings[0]?.photo_urls[0] ?? store.logo_url,
    structuredData: describeLocalBusiness(publicBaseUrl, store),
  };
}

export function StorePage(props: StorePageProps) {
  const { page, store, filter, listings, cursor } = props;
  const text = page.text.web.store;
  return (
    <Layout
      page={page}
      title={store.name}
      metadata={buildMetadata(props)}
      appPath={`/s/${store.slug}`}
      invitesSellers
    >
      <Storefront page={page} store={store} />
      <div class="container" id="items">
        {store.item_count > 0 && (
          <div class="stack filters">
            <SearchForm {...props} />
            <CategoryLinks {...props} />
          </div>
        )}
        <h2 class={filter.searchText ? 'results' : 'hidden'}>
          {filter.searchText
            ? fillTemplate(text.results, { query: filter.searchText })
            : text.items}
        </h2>
        {listings.length > 0 && <ListingGrid page={page} listings={listings} />}
        {listings.length === 0 && !cursor ? <EmptyResults {...props} /> : <PageLinks {...props} />}
      </div>
    </Layout>
  );
}
