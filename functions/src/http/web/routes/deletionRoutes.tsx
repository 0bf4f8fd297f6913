/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';

import { normalizePhoneNumber } from '@/domain/phone';
import { type SignInRejection, verifyCodeRequestSchema } from '@/domain/signIn';
import { normalizeTypedText } from '@/domain/typedText';

import { deleteSellerAccount } from '../../../deletion/requestDeletion';
import type { ServerContext } from '../../../dependencies';
import { getClientAddress } from '../../../signIn/clientAddress';
import { findSellerId } from '../../../signIn/sellerAccounts';
import { consumeSignInCode, sendSignInCode } from '../../../signIn/signInCodes';
import type { PageContext, WebEnvironment } from '../pageContext';
import { CodeFormPage, PhoneFormPage } from '../pages/DeletionPages';
import { MessagePage } from '../pages/MessagePage';
import { fillTemplate } from '../text';

const formFieldSchema = z.string().max(200).catch('');
const formSchema = z.object({
  country: formFieldSchema,
  phone: formFieldSchema,
  code: formFieldSchema,
});

/** A malformed body counts as an empty form, which gets the fields' own error messages. */
async function readForm(request: HonoRequest) {
  return formSchema.parse(await request.parseBody().catch(() => ({})));
}

/** The rejections after which the visitor still holds a usable code. */
const CODE_FORM_ERROR_CODES: SignInRejection['errorCode'][] = [
  'invalid_request',
  'wrong_code',
  'code_requested_too_soon',
];

function RejectionPage({
  page,
  phone,
  rejection,
}: {
  page: PageContext;
  phone: string;
  rejection: SignInRejection;
}) {
  const error = fillTemplate(page.text.web.deletion.errors[rejection.errorCode], {
    email: page.settings.supportEmail,
    attemptCount: rejection.remainingAttemptCount ?? 0,
  });
  const FormPage = CODE_FORM_ERROR_CODES.includes(rejection.errorCode)
    ? CodeFormPage
    : PhoneFormPage;
  return <FormPage page={page} phone={phone} error={error} />;
}

/** Whether a number has an account is revealed only to someone who received its code. */
export function createDeletionRoutes(serverContext: ServerContext) {
  const routes = new Hono<WebEnvironment>();

  routes.get('/', (context) => context.html(<PhoneFormPage page={context.var.page} />));

  routes.post('/', async (context) => {
    const { page } = context.var;
    const form = await readForm(context.req);
    const parsedPhone = normalizePhoneNumber(form.phone, form.country);
    if ('errorCode' in parsedPhone) {
      const error = page.text.inputErrors.phone[parsedPhone.errorCode];
      return context.html(
        <PhoneFormPage page={page} phone={form.phone} countryCode={form.country} error={error} />,
        400,
      );
    }

    const phone = parsedPhone.value;
    const clientAddress = getClientAddress(
      context.req.header('X-Forwarded-For'),
      serverContext.settings.trustedProxyRanges,
    );
    const rejection = await sendSignInCode(
      serverContext,
      { phone, language: page.language },
      clientAddress,
    );
    if (rejection) {
      return context.html(<RejectionPage page={page} phone={phone} rejection={rejection} />, 400);
    }
    return context.html(<CodeFormPage page={page} phone={phone} />);
  });

  // The language link of the code form, and a reload, request this path without the form's fields.
  routes.get('/confirm', (context) =>
    context.redirect(context.var.page.buildLink('/delete-account')),
  );

  routes.post('/confirm', async (context) => {
    const { page } = context.var;
    const { phone, code } = await readForm(context.req);
    const request = verifyCodeRequestSchema.safeParse({ phone, code: normalizeTypedText(code) });
    const rejection: SignInRejection | null = request.success
      ? await consumeSignInCode(serverContext, request.data)
      : { errorCode: 'invalid_request' };
    if (rejection) {
      return context.html(<RejectionPage page={page} phone={phone} rejection={rejection} />, 400);
    }

    const text = page.text.web.deletion;
    const sellerId = await findSellerId(serverContext, phone);
    if (!sellerId) {
      const action = { label: text.restart, href: page.buildLink('/delete-account') };
      return context.html(
        <MessagePage
          page={page}
          title={text.noAccountTitle}
          message={text.noAccountMessage}
          action={action}
        />,
      );
    }
    await deleteSellerAccount(serverContext, sellerId);
    return context.html(
      <MessagePage page={page} title={text.deletedTitle} message={text.deletedMessage} />,
    );
  });

  return routes;
}
