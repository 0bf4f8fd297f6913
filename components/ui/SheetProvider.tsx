import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<(update: (count: number) => number) => void>(
  () => undefined,
);

/** Hides the screens from screen readers while `isOpen` is true. */
export function useHiddenScreens(isOpen: boolean): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Renders sheets above `children`, which it hides because TalkBack ignores `aria-modal`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
