import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { StoreInput } from '@/domain/store';
import { createStoreForm } from '@/domain/storeForm';
import { useLanguage, usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { StoreForm } from './StoreForm';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

function TermsNotice() {
  const { t } = useTranslation();
  const { config } = useServices();
  const language = useLanguage();
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('seller.storeForm.acceptance')}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            label={t(`seller.storeForm.${page}`)}
            variant="link"
            onPress={() => void Linking.openURL(`${config.publicBaseUrl}/${page}?lang=${language}`)}
          />
        ))}
      </View>
    </View>
  );
}

interface StoreSetupProps {
  signInNumber: string;
  /** Called just before the store is created, which unmounts this component. */
  onSubmit: () => void;
  onSaved: () => void;
}

export function StoreSetup({ signInNumber, onSubmit, onSaved }: StoreSetupProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const city = usePreferences((state) => state.city);

  function createStore(input: StoreInput) {
    onSubmit();
    return sellerSession.createStore(input);
  }

  return (
    <StoreForm
      header={<Header title={t('seller.signIn.header')} />}
      initialValues={createStoreForm(signInNumber, city)}
      currency={null}
      savedNumber={signInNumber}
      submitLabel={t('seller.storeForm.submit')}
      notice={<TermsNotice />}
      onSave={createStore}
      onSaved={onSaved}
    >
      <Button
        label={t('seller.storeForm.otherNumber')}
        variant="link"
        onPress={() => void sellerSession.signOut({ discardUnsentChanges: false })}
      />
    </StoreForm>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
