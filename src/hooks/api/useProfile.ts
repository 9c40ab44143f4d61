import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ImageRejection,
  ProfileFields,
  ProfileInput,
} from '../../database/profileStore';
import type { FilePath } from '../../platform/fileSystem';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
  type Account,
} from '../../services/account';

export type { ProfileInput };

export interface Profile extends ProfileFields {
  /** Null also while a new phone is still downloading the image. */
  photoPath: FilePath | null;
  logoPath: FilePath | null;
  /** Why the server refused the image, which then exists only on this phone. */
  photoRejection: ImageRejection | null;
  logoRejection: ImageRejection | null;
}

export async function loadProfile(
  account: Account | null,
): Promise<Profile | null> {
  const stored = await account?.profileStore.getProfile();
  if (!stored) {
    return null;
  }
  return {
    ...stored.fields,
    photoPath: stored.photo.path,
    logoPath: stored.logo.path,
    photoRejection: stored.photo.rejection,
    logoRejection: stored.logo.rejection,
  };
}

/** `data` is null for a visitor and before Profile setup. */
export function useProfile(): UseQueryResult<Profile | null> {
  const account = useAccount();
  return useQuery({
    queryKey: getAccountQueryKey(account, 'profile'),
    queryFn: () => loadProfile(account),
  });
}

/** Saves on the phone. The sync engine then uploads new images and sends the profile. */
export function useSaveProfile(): UseMutationResult<void, Error, ProfileInput> {
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input: ProfileInput) {
      const account = getAccount();
      await account.profileStore.saveProfile(input);
      // An action that resumes after Profile setup must already find the profile.
      queryClient.setQueryData(
        getAccountQueryKey(account, 'profile'),
        await loadProfile(account),
      );
    },
  });
}
