import { pickGalleryPhotos, recoverGalleryPhotos } from './gallery';

const imagePicker = jest.requireMock('expo-image-picker');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ERR_UNEXPECTED', 'write failed: ENOSPC (No space left on device)', 'storage_failed'],
  ['ERR_FAILED_TO_WRITE_IMAGE', 'Failed to write data to a file', 'storage_failed'],
  ['ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image', 'unreadable'],
])('pickGalleryPhotos reports %s (%s) as %s', async (code, message, errorCode) => {
  jest.spyOn(imagePicker, 'launchImageLibraryAsync').mockRejectedValue({ code, message });

  expect(await pickGalleryPhotos(1)).toEqual({ errorCode });
});

test('recoverGalleryPhotos reports a photo that can no longer be read', async () => {
  jest
    .spyOn(imagePicker, 'getPendingResultAsync')
    .mockRejectedValue(new Error('SecurityException'));

  expect(await recoverGalleryPhotos()).toEqual({ errorCode: 'unreadable' });
});
