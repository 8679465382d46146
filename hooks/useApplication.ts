// The user's instructor application, and the payout number that it holds.
import { useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';
import {
  type Application,
  changePayoutNumber,
  createPayoutNumberCode,
  getApplication,
  type PayoutNumberRequest,
  submitApplication,
} from '../api/generated';
import { queryClient } from '../api/queryClient';
import { setFormDraft } from '../stores/formDraftStore';
import { updateStoredUser } from '../stores/sessionStore';
import type { ApplicationInput } from '../utils/instructorSchemas';
import { invalidateAuthoredCourses } from './useAuthoredCourses';
import { refreshCurrentUser, useCurrentUser } from './useCurrentUser';
import { useFormPhotos } from './useFormPhotos';
import { useInstructorQueryOptions } from './useInstructorQueryOptions';

const APPLICATION_KEY = ['application'];

async function cacheApplication(application: Application): Promise<void> {
  await queryClient.cancelQueries({ queryKey: APPLICATION_KEY });
  queryClient.setQueryData(APPLICATION_KEY, application);
}

/** For a user who has applied. */
export function useApplication() {
  const { applicationStatus } = useCurrentUser();
  return useQuery({
    ...useInstructorQueryOptions(),
    queryKey: APPLICATION_KEY,
    queryFn: async ({ signal }) => {
      const application = await getApplication({ signal });
      // A decision also changes the user's role.
      if (application.status !== applicationStatus) void refreshCurrentUser();
      return application;
    },
    // A copy from before the latest decision lacks its reason.
    staleTime: (query) => (query.state.data?.status === 'approved' ? 60_000 : 0),
  });
}

export function useSubmitApplication() {
  const user = useCurrentUser();
  const { uploadPhotos, deletePhotoFiles } = useFormPhotos('farm');
  return useMutation({
    mutationFn: async ({ photos, ...fields }: ApplicationInput) =>
      submitApplication({ ...fields, photoIds: await uploadPhotos(photos) }),
    onSuccess: async (application, { photos }) => {
      await cacheApplication(application);
      updateStoredUser({ ...user, applicationStatus: application.status });
      setFormDraft('application', undefined);
      deletePhotoFiles(photos);
      void invalidateAuthoredCourses();
    },
    // After a lost response the application may be pending, and can then no longer be sent.
    onError: () => void refreshCurrentUser(),
  });
}

/** Resolves to the time, in milliseconds since the epoch, from which another code can be requested. */
export function useSendPayoutNumberCode() {
  return useMutation({
    mutationFn: async () => {
      try {
        const { resendAfterSec } = await createPayoutNumberCode();
        return Date.now() + resendAfterSec * 1000;
      } catch (error) {
        // The code that was just sent still works.
        if (error instanceof ApiError && error.code === 'resend_too_soon') return error.retryAtMs;
        throw error;
      }
    },
  });
}

export function useChangePayoutNumber() {
  return useMutation({
    mutationFn: (request: PayoutNumberRequest) => changePayoutNumber(request),
    onSuccess: cacheApplication,
  });
}
