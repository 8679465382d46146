// The server's settings for the app: the minimum version, the download link and the support contact.
import { useQuery } from '@tanstack/react-query';

import { getClientConfig } from '../api/generated';
import { isVersionOlder } from '../utils/version';
import { useServices } from './useServices';

export function useClientConfig() {
  return useQuery({
    queryKey: ['clientConfig'],
    queryFn: ({ signal }) => getClientConfig({ signal }),
    meta: { persist: true },
  });
}

export function useIsUpdateRequired(): boolean {
  const { appVersion } = useServices();
  const config = useClientConfig().data;
  return config !== undefined && isVersionOlder(appVersion, config.minimumAppVersion);
}
