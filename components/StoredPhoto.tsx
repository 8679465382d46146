// A photo that waits on the phone to be uploaded.
import { useStoredFileUri } from '../hooks/useStoredFileUri';
import type { StoredFile } from '../services/files';
import { RemoteImage } from './RemoteImage';

interface StoredPhotoProps {
  file: StoredFile;
  className: string;
  accessibilityLabel?: string;
}

export function StoredPhoto({ file, ...imageProps }: StoredPhotoProps) {
  return <RemoteImage url={useStoredFileUri(file)} {...imageProps} />;
}
