/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child, JSX } from 'hono/jsx';

import { COUNTRIES } from '@/domain/country';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { formatNoBreakPhoneNumber } from '@/domain/phone';

import { Layout } from '../components/Layout';
import type { PageContext } from '../pageContext';
import { fillTemplate } from '../text';

interface FormPageProps {
  page: PageContext;
  phone?: string;
  error?: string;
}

type FieldProps = JSX.IntrinsicElements['input'] & { name: string; label: string; error?: string };

function Field({ name, label, error, ...inputAttributes }: FieldProps) {
  const errorAttributes = error
    ? { 'aria-invalid': 'true', 'aria-describedby': 'error', autofocus: true }
    : {};
  return (
    <div>
      <label for={name}>{label}</label>
      <input id={name} name={name} required {...inputAttributes} {...errorAttributes} />
      {error && (
        <p class="error" id="error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}

function DeletionLayout({ page, children }: { page: PageContext; children: Child }) {
  const text = page.text.web.deletion;
  return (
    <Layout page={page} title={text.title}>
      <div class="container stack document">
        <h1 class="serif">{text.title}</h1>
        <p>{text.introduction}</p>
        {children}
      </div>
    </Layout>
  );
}

export function PhoneFormPage({
  page,
  phone,
  countryCode,
  error,
}: FormPageProps & { countryCode?: string }) {
  const { language, settings } = page;
  const text = page.text.web.deletion;
  const countries = COUNTRIES.filter(({ code }) => settings.signInCountryCodes.includes(code)).sort(
    (first, second) => first.names[language].localeCompare(second.names[language], language),
  );
  return (
    <DeletionLayout page={page}>
      <ul>
        {text.consequences.map((consequence) => (
          <li>{consequence}</li>
        ))}
      </ul>
      <form class="stack" method="post" action={page.buildLink('/delete-account')}>
        <div>
          <label for="country">{text.countryLabel}</label>
          <select id="country" name="country" autocomplete="country">
            <option value="">{text.countryPlaceholder}</option>
            {countries.map(({ code, names }) => (
              <option value={code} selected={code === countryCode}>
                {names[language]}
              </option>
            ))}
          </select>
        </div>
        <Field
          name="phone"
          label={text.phoneLabel}
          error={error}
          value={phone}
          type="tel"
          autocomplete="tel"
        />
        <button class="button">{text.sendCode}</button>
      </form>
      <p class="meta">{text.buyerNote}</p>
    </DeletionLayout>
  );
}

export function CodeFormPage({ page, phone = '', error }: FormPageProps) {
  const text = page.text.web.deletion;
  const displayedPhone = formatNoBreakPhoneNumber(phone);
  return (
    <DeletionLayout page={page}>
      <form class="stack" method="post" action={page.buildLink('/delete-account/confirm')}>
        <p>{fillTemplate(text.codeSent, { length: SIGN_IN_CODE_LENGTH, phone: displayedPhone })}</p>
        <input type="hidden" name="phone" value={phone} />
        <Field
          name="code"
          label={text.codeLabel}
          error={error}
          inputmode="numeric"
          autocomplete="one-time-code"
        />
        <button class="button danger">{text.confirm}</button>
      </form>
      <a class="link" href={page.buildLink('/delete-account')}>
        {text.restart}
      </a>
    </DeletionLayout>
  );
}
