import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../dependencies';

export const devicePhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    // Write-only, with no granular read permission, which Google Play restricts.
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'permission_denied';
    await Asset.create(uri);
    return 'saved';
  },
};
