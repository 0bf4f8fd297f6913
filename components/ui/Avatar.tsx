import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import { extractInitials } from '@/domain/storeLabels';

import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  logoUri?: string | null;
  size?: number;
}

export function Avatar({ name, logoUri, size = 44 }: AvatarProps) {
  if (logoUri) {
    return (
      <Photo uri={logoUri} size={size} placeholderIcon="storefront-outline" style={styles.circle} />
    );
  }
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size >= 60 ? 'title' : 'bodyBold'} color="accentText" allowFontScaling={false}>
        {extractInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.avatarBackground,
  },
});
