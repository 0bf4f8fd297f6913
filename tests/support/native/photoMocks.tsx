import { createPermissionHook } from 'expo';
import { Component } from 'react';
import { View } from 'react-native';
import sharp from 'sharp';

import { getDevice, getPermission, requestPermission } from './device';

const CAMERA_RESOLUTION = { width: 2400, height: 1800 };

async function createAsset(bytes: Buffer) {
  const { width, height } = await sharp(bytes).metadata();
  const uri = getDevice().fileStore.addCachedFile(bytes);
  return { uri, width, height, type: 'image', mimeType: 'image/jpeg', fileSize: bytes.length };
}

async function takeNextPhotos(): Promise<Buffer[]> {
  const { nextPhotos } = getDevice();
  getDevice().nextPhotos = null;
  const create = { ...CAMERA_RESOLUTION, channels: 3, background: '#A34D2E' } as const;
  return nextPhotos ?? [await sharp({ create }).jpeg().toBuffer()];
}

async function createPickerResult(photos: Buffer[]) {
  if (photos.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: await Promise.all(photos.map(createAsset)) };
}

async function launchImageLibraryAsync({ selectionLimit }: { selectionLimit?: number }) {
  if (!(await getPermission('gallery')).granted) {
    const error = new Error('the gallery permission is not granted');
    throw Object.assign(error, { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  }
  // The picker stays open until the test kills the app.
  if (getDevice().pendingPhotos) return new Promise(() => undefined);
  return createPickerResult((await takeNextPhotos()).slice(0, selectionLimit));
}

export const imagePickerMock = {
  launchImageLibraryAsync,
  async getPendingResultAsync() {
    const { pendingPhotos } = getDevice();
    getDevice().pendingPhotos = null;
    return pendingPhotos && createPickerResult(pendingPhotos);
  },
};

class CameraView extends Component<{ onCameraReady?: () => void }> {
  componentDidMount() {
    this.props.onCameraReady?.();
  }

  async takePictureAsync() {
    const [photo] = await takeNextPhotos();
    if (!photo) throw new Error('the camera returned no picture');
    return createAsset(photo);
  }

  render() {
    return <View {...this.props} testID="camera" />;
  }
}

export const cameraMock = {
  CameraView,

  useCameraPermissions: createPermissionHook({
    getMethod: () => getPermission('camera'),
    requestMethod: () => requestPermission('camera'),
  }),
};

type ImageSize = { width?: number | null; height?: number | null };

async function readImage(uri: string): Promise<Uint8Array> {
  const base64 = /^data:.*?;base64,(.*)$/.exec(uri)?.[1];
  return base64 ? Buffer.from(base64, 'base64') : getDevice().fileStore.readBytes(uri);
}

async function renderImage(source: string | { bytes: Buffer }, size: ImageSize | null) {
  const { fileStore } = getDevice();
  const input = typeof source === 'string' ? await readImage(source) : source.bytes;
  // With one dimension given, the native module keeps the aspect ratio.
  const fit = size?.width && size.height ? 'fill' : 'inside';
  const { data: bytes, info } = await sharp(Buffer.from(input))
    .autoOrient()
    .resize({ width: size?.width ?? undefined, height: size?.height ?? undefined, fit })
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return {
    bytes,
    width,
    height,
    release() {},
    async saveAsync({ compress = 1, format = 'jpeg' } = {}) {
      const quality = Math.max(1, Math.round(compress * 100));
      const output = await sharp(bytes).toFormat(format, { quality }).toBuffer();
      const uri = fileStore.addCachedFile(output);
      return { uri, width, height };
    },
  };
}

/** Really resizes and encodes, so that size limits are exercised. */
export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(source: string | { bytes: Buffer }) {
      let size: ImageSize | null = null;
      const context = {
        resize(newSize: ImageSize) {
          size = newSize;
          return context;
        },
        renderAsync: () => renderImage(source, size),
        release() {},
      };
      return context;
    },
  },
};
