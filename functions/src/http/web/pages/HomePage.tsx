/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Layout } from '../components/Layout';
import { Message } from '../components/Message';
import type { PageContext } from '../pageContext';

export function HomePage({ page }: { page: PageContext }) {
  const { publicBaseUrl, playStoreUrl, appStoreUrl } = page.settings;
  const text = page.text.web.home;
  const metadata = { canonicalUrl: `${publicBaseUrl}/`, description: text.message };
  return (
    <Layout page={page} title={text.title} metadata={metadata} appPath="/">
      <Message title={text.title} message={text.message}>
        <div class="actions">
          {playStoreUrl && (
            <a class="button" href={playStoreUrl}>
              {text.playStore}
            </a>
          )}
          {appStoreUrl && (
            <a class="button outline" href={appStoreUrl}>
              {text.appStore}
            </a>
          )}
        </div>
      </Message>
    </Layout>
  );
}
