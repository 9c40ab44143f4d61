import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '../../../platform/context';
import type { FilePath } from '../../../platform/types';
import type { ReferenceItem } from '../kinds';
import {
  getReferenceFilePath,
  loadReferenceFile,
  REFERENCE_DIRECTORY,
  removeReferenceFile,
  type ReferenceFile,
} from '../referenceFiles';

const DOWNLOADS_QUERY_KEY = ['referenceDownloads'];

/** Downloads `file` once and keeps it for offline use. */
export function useReferenceFile(
  file: ReferenceFile,
): UseQueryResult<FilePath> {
  const { fileSystem } = usePlatform();
  return useQuery({
    queryKey: ['referenceFile', file.id, file.fileUrl],
    queryFn: async ({ client }) => {
      const path = await loadReferenceFile(fileSystem, file);
      await client.invalidateQueries({ queryKey: DOWNLOADS_QUERY_KEY });
      return path;
    },
    // The file can be removed while no viewer is open.
    gcTime: 0,
  });
}

/** Returns a predicate that tells whether an item's current PDF is on the phone. */
export function useIsDownloaded(): (item: ReferenceItem) => boolean {
  const { fileSystem } = usePlatform();
  const { data: files = [] } = useQuery({
    queryKey: DOWNLOADS_QUERY_KEY,
    queryFn: () => fileSystem.listFiles(REFERENCE_DIRECTORY),
    staleTime: Infinity,
  });
  return ({ id, fileUrl }) =>
    fileUrl !== null &&
    files.some(file => file.path === getReferenceFilePath({ id, fileUrl }));
}

export function useRemoveDownload(): (file: ReferenceFile) => Promise<void> {
  const { fileSystem } = usePlatform();
  const queryClient = useQueryClient();
  return async file => {
    await removeReferenceFile(fileSystem, file);
    await queryClient.invalidateQueries({ queryKey: DOWNLOADS_QUERY_KEY });
  };
}
