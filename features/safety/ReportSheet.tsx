import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { colors, spacing } from '@/constants/theme';
import { REPORT_REASONS, type ReportReason } from '@/domain/engagement';
import { useServices } from '@/hooks/useServices';

interface ReasonOptionProps {
  reason: ReportReason;
  isSelected: boolean;
  onSelect: () => void;
}

function ReasonOption({ reason, isSelected, onSelect }: ReasonOptionProps) {
  const { t } = useTranslation();
  const label = t(`favourites.report.reasons.${reason}.label`);
  const hint = t(`favourites.report.reasons.${reason}.hint`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      accessibilityHint={hint}
      onPress={onSelect}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accentText' : 'inputBorder'}
      />
      <View style={styles.optionText}>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

export function ReportSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { buyerSession } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  function sendReport() {
    if (!selectedReason) return;
    const write = buyerSession.reportItem(itemId, selectedReason);
    showSaveFeedback(write, t('favourites.report.thanks'));
    onClose();
  }

  return (
    <Sheet title={t('favourites.report.title')} onClose={onClose} isPadded={false}>
      <View role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <ReasonOption
            key={reason}
            reason={reason}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Button
          label={t('favourites.report.send')}
          isDisabled={!selectedReason}
          onPress={sendReport}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('favourites.report.anonymity')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  optionText: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
