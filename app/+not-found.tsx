import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/UnavailableScreen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      icon="compass-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}
