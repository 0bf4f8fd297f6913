import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeSaveError } from '@/components/forms/formErrors';
import { Button, ErrorMessage, Panel, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { REPORT_REASONS } from '@/domain/engagement';
import type { Item } from '@/domain/item';
import { useServices } from '@/hooks/useServices';

export function describeHiddenReason(t: TFunction, item: Item): string {
  const reason = REPORT_REASONS.find((known) => known === item.moderation_reason) ?? 'moderator';
  return t(`items.moderation.reasons.${reason}`);
}

/** Says why an item is hidden, and lets the seller request one review. */
export function ModerationNotice({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const [error, setError] = useState<string | null>(null);

  async function requestReview() {
    const result = await sellerSession.requestReview(item.id);
    setError('errorCode' in result ? describeSaveError(t, result.errorCode) : null);
  }

  return (
    <Panel background="errorTint" style={styles.panel}>
      <Text variant="bodyMedium" color="errorText">
        {describeHiddenReason(t, item)}
      </Text>
      {item.review_requested_at === null ? (
        <>
          <Text variant="small">{t('items.moderation.explanation')}</Text>
          <Button
            label={t('items.moderation.requestReview')}
            onPress={() => void requestReview()}
          />
        </>
      ) : (
        <Text variant="small" aria-live="polite">
          {t('items.moderation.reviewRequested')}
        </Text>
      )}
      {error && <ErrorMessage message={error} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
