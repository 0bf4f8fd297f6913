import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { MAX_NAME_LENGTH } from '@/domain/limits';

import { Awning, BackButton, Footer, HeaderBar, Screen, SearchField, Text } from '../ui';

export interface PickerFrameProps {
  title: string;
  footnote?: string;
  /** Without it the picker has no back button, as on first launch. */
  onBack?: () => void;
}

interface PickerLayoutProps extends PickerFrameProps, PropsWithChildren {
  overline?: ReactNode;
  searchPlaceholder: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
}

export function PickerLayout({
  title,
  footnote,
  onBack,
  overline,
  searchPlaceholder,
  searchText,
  onSearchTextChange,
  children,
}: PickerLayoutProps) {
  const header = (
    <HeaderBar>
      <Awning />
      <View style={styles.heading}>
        <View style={styles.overline}>
          {onBack && <BackButton onPress={onBack} />}
          {overline}
        </View>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          style={styles.search}
        />
      </View>
    </HeaderBar>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={header}
        footer={
          footnote && searchText === '' ? (
            <Footer>
              <Text variant="caption" color="textSecondary" align="center">
                {footnote}
              </Text>
            </Footer>
          ) : null
        }
      >
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function PickerMessage({ message }: { message: string }) {
  return (
    <Text color="textSecondary" align="center" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  overline: { minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { marginTop: spacing.md },
  message: { padding: spacing.xl },
});
