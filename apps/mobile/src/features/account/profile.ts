import { getProfile, type Preferences, type Profile, updateProfile } from '@bookstore/domain/api/account';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { JOINED } from '@/api/joined';
import { apiQuery, invalidate, useApiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { toastError } from '@/ui/toast';

const mutationKey = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  return useApiQuery(getProfile, {}, JOINED);
}

/** Shows a change at once, and takes it back with a message if the server refuses. */
export function useProfileChange(): UseMutationResult<Profile, Error, Partial<Preferences>> {
  return useMutation({
    mutationKey,
    // One at a time, so that a toggle flicked twice ends as it was left.
    scope: { id: 'profile' },
    mutationFn: (body) => api(updateProfile, { body }),
    onMutate(changes) {
      const { queryKey } = apiQuery(getProfile, {});
      const before = queryClient.getQueryData(queryKey);
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, before && { ...before, ...changes });
      return () => queryClient.setQueryData(queryKey, before);
    },
    onError(error, _changes, rollBack) {
      rollBack?.();
      toastError(error);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) void invalidate(getProfile);
    },
  });
}
