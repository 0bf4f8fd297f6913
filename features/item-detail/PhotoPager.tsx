import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Touchable } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { getThumbnailUrl } from '@/domain/links';

interface PhotoPagerProps {
  photoUrls: readonly string[];
  height: number;
  contentFit: 'cover' | 'contain';
  initialIndex?: number;
  /** The accessibility label of the photo at a 1-based position. */
  labelKey: 'openPhoto' | 'closePhoto';
  onPress: (index: number) => void;
}

/** Full-width photos. A full-size photo is downloaded only once it has been swiped to. */
export function PhotoPager({
  photoUrls,
  height,
  contentFit,
  initialIndex = 0,
  labelKey,
  onPress,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [visitedIndexes, setVisitedIndexes] = useState([initialIndex]);
  const currentIndex = visitedIndexes[0] ?? initialIndex;
  const total = photoUrls.length;

  function handleScroll(offset: number) {
    const index = Math.min(total - 1, Math.max(0, Math.round(offset / width)));
    if (index !== currentIndex) setVisitedIndexes([...new Set([index, ...visitedIndexes])]);
  }

  return (
    <View style={contentFit === 'cover' && styles.background}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentOffset={{ x: initialIndex * width, y: 0 }}
        scrollEventThrottle={100}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={url}
            accessibilityLabel={t(`catalogue.item.${labelKey}`, { position: index + 1, total })}
            onPress={() => onPress(index)}
          >
            <Image
              source={visitedIndexes.includes(index) ? { uri: url } : null}
              placeholder={{ uri: getThumbnailUrl(url) }}
              contentFit={contentFit}
              placeholderContentFit={contentFit}
              accessibilityLabel=""
              style={{ width, height }}
            />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <Badge tone="dark" label={`${currentIndex + 1} / ${total}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.panelBackground },
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
