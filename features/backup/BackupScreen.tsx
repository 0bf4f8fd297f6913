import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { ConfirmDialog, Header, RecordList, Screen, SectionTitle, useToast } from '@/components/ui';
import type { Store } from '@/domain/store';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';
import type { PendingChange } from '@/services/seller/sellerState';

import { BackupContents } from './BackupContents';
import { BackupSummary } from './BackupSummary';
import { ChangeRow, describeChange } from './ChangeRow';

type SectionName = 'rejectedSection' | 'waitingSection';

function buildSection(name: SectionName, changes: PendingChange[]) {
  return changes.length > 0 ? [name, ...changes] : [];
}

export function BackupScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  const refresh = useSyncRefresh();
  const changes = useSellerState((state) => state.pendingChanges);
  const [changeToDiscard, setChangeToDiscard] = useState<PendingChange | null>(null);
  const rejectedChanges = changes.filter((change) => change.rejectionCode !== null);
  const waitingChanges = changes.filter((change) => change.rejectionCode === null);

  async function discardChange({ id }: PendingChange) {
    setChangeToDiscard(null);
    const result = await sellerSession.discardChange(id);
    if ('errorCode' in result) showToast(t('common.saveFailed'));
  }

  return (
    <Screen header={<Header title={t('seller.backup.title')} />}>
      <RecordList
        data={[
          ...buildSection('rejectedSection', rejectedChanges),
          ...buildSection('waitingSection', waitingChanges),
        ]}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionTitle title={t(`seller.backup.${row}`)} />
          ) : (
            <ChangeRow change={row} store={store} onDiscard={setChangeToDiscard} />
          )
        }
        ListHeaderComponent={<BackupSummary timeZone={store.time_zone} />}
        ListEmptyComponent={BackupContents}
        {...refresh}
      />
      {changeToDiscard && (
        <ConfirmDialog
          title={t('seller.backup.discardTitle')}
          message={t('seller.backup.discardMessage', {
            change: describeChange(t, changeToDiscard),
          })}
          confirmLabel={t('seller.backup.discard')}
          onConfirm={() => void discardChange(changeToDiscard)}
          onCancel={() => setChangeToDiscard(null)}
        />
      )}
    </Screen>
  );
}
