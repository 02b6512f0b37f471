import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import type { CompanyProfile } from '../domain/companyProfile';
import { readCompanyProfile, writeCompanyProfile } from '../preferences/companyProfileStorage';
import { useServices, type ImagePickResult } from '../services/services';

const PROFILE_QUERY_KEY = ['companyProfile', 'profile'] as const;

export function useCompanyProfile(): UseQueryResult<CompanyProfile> {
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: readCompanyProfile });
}

/** Replaced, removed and abandoned images are deleted only after the profile no longer names them. */
export function useSaveCompanyProfile(): UseMutationResult<void, Error, CompanyProfile> {
  const queryClient = useQueryClient();
  const { images } = useServices();
  return useMutation({
    mutationFn: writeCompanyProfile,
    onSuccess: async (_result, profile) => {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      void queryClient.invalidateQueries({ queryKey: ['quotations', 'document'] });
      // The profile is saved; the next save deletes any file that is left.
      await images.deleteImagesExcept(compact([profile.logoFileName, profile.stampFileName])).catch(noop);
    },
  });
}

/** Resolves to the image's data URL, or to null when there is no image. */
export function useStoredImage(fileName: string | null): UseQueryResult<string | null> {
  const { images } = useServices();
  return useQuery({
    queryKey: ['companyProfile', 'image', fileName],
    queryFn: () => (fileName ? images.readImage(fileName) : null),
    gcTime: 0,
  });
}

export function usePickImage(): UseMutationResult<ImagePickResult, Error, void> {
  const { images } = useServices();
  return useMutation({ mutationFn: () => images.pickImage() });
}
