/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Layout } from '../components/Layout';
import { Message } from '../components/Message';
import type { PageContext } from '../pageContext';

interface MessagePageProps {
  page: PageContext;
  title: string;
  message: string;
  /** A link to the home page by default. */
  action?: { label: string; href: string };
}

export function MessagePage({ page, title, message, action }: MessagePageProps) {
  const { label, href } = action ?? {
    label: page.text.web.home.discover,
    href: page.buildLink('/'),
  };
  return (
    <Layout page={page} title={title}>
      <Message title={title} message={message}>
        <a class="button" href={href}>
          {label}
        </a>
      </Message>
    </Layout>
  );
}
