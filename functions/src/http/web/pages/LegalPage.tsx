/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Layout } from '../components/Layout';
import type { PageContext } from '../pageContext';
import { fillTemplate } from '../text';

export function LegalPage({ page, name }: { page: PageContext; name: 'privacy' | 'terms' }) {
  const { publicBaseUrl, operatorName, operatorAddress, supportEmail } = page.settings;
  const { title, introduction, sections } = page.text.legal[name];
  const description = fillTemplate(introduction, { operatorName });
  return (
    <Layout
      page={page}
      title={title}
      metadata={{ canonicalUrl: `${publicBaseUrl}/${name}`, description }}
    >
      <article class="container stack document">
        <h1 class="serif">{title}</h1>
        <p>{description}</p>
        {sections.map(({ heading, points }) => (
          <>
            <h2 class="serif">{heading}</h2>
            <ul>
              {points.map((point) => (
                <li>{point}</li>
              ))}
            </ul>
          </>
        ))}
        <h2 class="serif">{page.text.legal.contactHeading}</h2>
        <address>
          <p>{operatorName}</p>
          <p>{operatorAddress}</p>
          <a class="link" href={`mailto:${supportEmail}`}>
            {supportEmail}
          </a>
        </address>
      </article>
    </Layout>
  );
}
