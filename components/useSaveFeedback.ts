import { useTranslation } from 'react-i18next';

import { useToast } from './ui';

/** Returns a function that shows `successMessage` after a local write, or says that it failed. */
export function useSaveFeedback() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (write: Promise<void>, successMessage?: string) =>
    void write.then(
      () => successMessage && showToast(successMessage),
      () => showToast(t('common.saveFailed')),
    );
}
