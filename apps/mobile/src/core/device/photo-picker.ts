import { photoUploadSchema } from '@cargo-ride/contract';
import { launchImageLibrary } from 'react-native-image-picker';

const longestSidePx = 1024;

export interface Photo {
  uri: string;
  base64: string;
}
export type PhotoFailure = 'unreadable' | 'tooLarge';
type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' | PhotoFailure };

/** Opens the system's own picker, which needs no permission. */
export async function pickPhoto(): Promise<PhotoResult> {
  const { didCancel, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    includeBase64: true,
    maxWidth: longestSidePx,
    maxHeight: longestSidePx,
    quality: 0.8,
    // Has iOS hand over JPEG in place of HEIC.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return { status: 'cancelled' };

  const { uri, base64 } = assets?.[0] ?? {};
  if (!uri || !base64) return { status: 'unreadable' };

  return photoUploadSchema.safeParse({ base64 }).success
    ? { status: 'picked', photo: { uri, base64 } }
    : { status: 'tooLarge' };
}
