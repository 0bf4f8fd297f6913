import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorMessage, Sheet } from '@/components/ui';
import type { Customer } from '@/domain/customer';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';

import { parseCustomerDraft, toCustomerDraft } from '../shared/customerDraft';
import { CustomerFields } from '../shared/CustomerFields';
import { useSave } from '../shared/useSave';

interface EditCustomerSheetProps {
  store: Store;
  customer: Customer;
  onClose: () => void;
}

function CustomerForm({ store, customer, onClose }: EditCustomerSheetProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const { save, isSaving, saveError, clearSaveError } = useSave(store.currency);
  const [draft, setDraft] = useState(toCustomerDraft(customer));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parseCustomerDraft(draft, store.country_code);

  function submitCustomer() {
    setHasSubmitted(true);
    if ('errors' in parsed) return;
    const { name, phone } = parsed.value;
    save(() => sellerSession.updateCustomer(customer.id, { name, phone }), onClose);
  }

  return (
    <>
      <CustomerFields
        draft={draft}
        onChange={(nextDraft) => {
          setDraft(nextDraft);
          clearSaveError();
        }}
        errors={hasSubmitted && 'errors' in parsed ? parsed.errors : null}
      />
      {saveError && <ErrorMessage message={saveError} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitCustomer} />
    </>
  );
}

export function EditCustomerSheet(props: EditCustomerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cashier.customer.edit')} onClose={props.onClose}>
      <CustomerForm {...props} />
    </Sheet>
  );
}
