import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Footer } from './Footer';
import { Screen } from './Screen';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The pinned footer's buttons. */
  actions?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen on which the keyboard covers neither the focused field nor `actions`. */
export function FormScreen({ header, actions, scrollRef, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const footer = actions ? (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <Footer>{actions}</Footer>
      </View>
    </KeyboardStickyView>
  ) : null;

  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
