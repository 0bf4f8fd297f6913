import type { Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Store } from '@/domain/store';

import { Poster } from './Poster';

/** A4 at 200 dots per inch. */
const PRINT_WIDTH_PX = 1654;

interface PrintablePosterProps {
  store: Store;
  storeUrl: string;
  ref: Ref<View>;
}

/** The copy that is captured. It is laid out off screen at full size, since enlarging blurs. */
export function PrintablePoster({ store, storeUrl, ref }: PrintablePosterProps) {
  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={ref} collapsable={false}>
        <Poster store={store} storeUrl={storeUrl} width={PRINT_WIDTH_PX / PixelRatio.get()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, right: '100%', pointerEvents: 'none' },
});
