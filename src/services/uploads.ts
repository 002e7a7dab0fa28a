import type { ImagePickerAsset } from 'expo-image-picker';

export type PickedImage = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'fileSize' | 'mimeType'>;

export interface Uploads {
  /** Converts `image` into a value that `FormData.append` sends as a file. */
  createFilePart: (image: PickedImage) => Promise<Blob>;
}

export const deviceUploads: Uploads = {
  // React Native's FormData takes this descriptor in place of a Blob, and streams the file at `uri`.
  createFilePart: async ({ uri, fileName, mimeType }) =>
    ({ uri, name: fileName ?? 'image', type: mimeType ?? 'image/jpeg' }) as unknown as Blob,
};
