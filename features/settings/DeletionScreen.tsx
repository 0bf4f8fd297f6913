import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CashierExportButtons } from '@/components/CashierExportButtons';
import { SyncBanner } from '@/components/seller/SyncStatus';
import {
  Button,
  ConfirmDialog,
  ErrorMessage,
  Footer,
  Header,
  Note,
  Panel,
  Screen,
  Text,
  useToast,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatNoBreakPhoneNumber } from '@/domain/phone';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { DeletedDataRow, DeletedDataSummary } from './DeletedDataSummary';

type DeletionScope = 'store' | 'account';

function DeletionAction({ scope }: { scope: DeletionScope }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'reviewing' | 'confirming' | 'deleting'>('reviewing');
  const [failure, setFailure] = useState<'offline' | 'unknown' | null>(null);

  async function deleteData() {
    setStep('deleting');
    setFailure(null);
    const result = await (scope === 'store'
      ? sellerSession.deleteStore()
      : sellerSession.deleteAccount());
    setStep('reviewing');
    if ('errorCode' in result) setFailure(result.errorCode === 'offline' ? 'offline' : 'unknown');
    else showToast(t(`settings.deletion.${scope}.done`));
  }

  return (
    <Footer>
      {failure && <ErrorMessage message={t(`settings.deletion.errors.${failure}`)} />}
      <Button
        label={t(`settings.deletion.${scope}.action`)}
        icon="trash-outline"
        variant="danger"
        isLoading={step === 'deleting'}
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmDialog
          title={t(`settings.deletion.${scope}.confirmTitle`)}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          cancelLabel={t(`settings.deletion.${scope}.keep`)}
          onConfirm={() => void deleteData()}
          onCancel={() => setStep('reviewing')}
        />
      )}
    </Footer>
  );
}

export function DeletionScreen({ scope }: { scope: DeletionScope }) {
  const { t } = useTranslation();
  const account = useSellerState((state) => state.account);
  const store = useSellerState((state) => state.store);
  const isRestoring = useSellerState((state) => state.status === 'restoring');
  const hasAccessExpired = useSellerState((state) => state.accessIssue === 'sign_in_required');
  const isDeleted = !account || (scope === 'store' && !store);

  useEffect(() => {
    if (isDeleted) router.dismissTo('/settings');
  }, [isDeleted]);
  if (isDeleted) return <Screen />;

  return (
    <Screen
      header={<Header title={t(`settings.deletion.${scope}.title`)} />}
      footer={<DeletionAction scope={scope} />}
    >
      {hasAccessExpired && <SyncBanner />}
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="bodyBold" role="heading">
          {t('settings.deletion.summaryTitle')}
        </Text>
        {store && !isRestoring && <DeletedDataSummary store={store} />}
        {isRestoring && (
          <DeletedDataRow
            icon="storefront-outline"
            text={t('settings.deletion.summary.unrestored')}
          />
        )}
        {scope === 'account' && (
          <DeletedDataRow
            icon="person-outline"
            text={t('settings.deletion.summary.account', {
              phone: formatNoBreakPhoneNumber(account.phone),
            })}
          />
        )}
        {store && !isRestoring && (
          <Panel style={styles.export}>
            <Text variant="bodyBold" role="heading">
              {t('settings.deletion.exportTitle')}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('settings.deletion.exportMessage')}
            </Text>
            <CashierExportButtons />
          </Panel>
        )}
        <Note message={t(`settings.deletion.${scope}.note`)} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  export: { gap: spacing.sm, marginTop: spacing.xs },
});
