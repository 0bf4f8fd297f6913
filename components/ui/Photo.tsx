import { Image, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';
import { getThumbnailUrl } from '@/domain/links';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon, type IconName } from './Icon';

interface PhotoProps {
  /** An uploaded photo's URL or a local URI. */
  uri: string | null | undefined;
  /** The side in dp. Without it the square fills the available width. */
  size?: number;
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail, for lists. The icon stays visible until the image has loaded. */
export function Photo({ uri, size, placeholderIcon = 'image-outline', style }: PhotoProps) {
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // expo-image does not retry, so a failed image is unmounted until the network returns.
  const isAwaitingNetwork = uri === failedUri && !isOnline;

  return (
    <View style={[styles.frame, { width: size ?? '100%' }, style]}>
      <Icon name={placeholderIcon} color="inputBorder" />
      {uri && !isAwaitingNetwork ? (
        <Image
          testID="photo"
          source={{ uri: getThumbnailUrl(uri) }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          onError={() => setFailedUri(uri)}
          style={imageStyle}
        />
      ) : null}
    </View>
  );
}

const imageStyle: ImageStyle = { position: 'absolute', width: '100%', height: '100%' };

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panelBackground,
  },
});
