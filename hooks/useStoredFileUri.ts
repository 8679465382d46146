// The URI at which an image can display a kept file.
import { skipToken, useQuery } from '@tanstack/react-query';

import type { StoredFile } from '../services/files';
import { useServices } from './useServices';

export function useStoredFileUri(file: StoredFile | undefined): string | undefined {
  const { files } = useServices();
  return useQuery({
    queryKey: ['storedFileUri', file?.name],
    queryFn: file ? () => files.getFileUri(file) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
  }).data;
}
