import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../../../api/client';
import { getTemplate } from '../../../api/endpoints/templates';
import type { Creation } from '../../../database/records';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createCreationFiles } from '../creationFiles';
import { showExportError } from '../exportErrors';
import type { PosterBase } from '../posterBase';
import { pickSettings, type PosterSettings } from '../posterSettings';
import { usePosterExporter } from './usePosterExporter';

export interface CreationDraft {
  id: string;
  base: PosterBase;
  settings: PosterSettings;
}

export interface CreationContent {
  base: PosterBase;
  file: SharedFile | null;
}

/** Reads the creation's files. On a new phone it fetches the template instead. */
export function useCreationContent(
  creation: Creation,
): UseQueryResult<CreationContent> {
  const { fileSystem } = usePlatform();
  const apiClient = useApiClient();
  const getAccount = useAccountGetter();
  return useQuery({
    queryKey: ['creationContent', creation.id, creation.updatedAt],
    async queryFn() {
      const files = createCreationFiles(fileSystem, getAccount());
      let base = await files.readBase(creation);
      if (!base) {
        if (!creation.templateId) {
          throw new Error(`Creation ${creation.id} has lost its picture`);
        }
        base = { template: await getTemplate(apiClient, creation.templateId) };
        await files.writeBase(creation.id, base);
      }
      return { base, file: await files.findExport(creation) };
    },
    gcTime: 0,
  });
}

/** Stores the draft with its exported file, and resolves to that file's lasting path. */
export function useCreationWriter(): (
  draft: CreationDraft,
  file: SharedFile,
) => Promise<SharedFile> {
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  return async ({ id, base, settings }, file) => {
    const account = getAccount();
    const files = createCreationFiles(fileSystem, account);
    const creation = {
      id,
      templateId: base.template?.id ?? null,
      ...pickSettings(settings),
    };
    // The files come first, so that a stored record never lacks its picture.
    await files.writeBase(id, base);
    const storedFile = await files.storeExport(creation, file);
    await account.repositories.creation.save(creation);
    return storedFile;
  };
}

/** Renders a poster and stores it as a Creation. It shows its own failure. */
export function useSavePoster(): UseMutationResult<
  SharedFile,
  Error,
  CreationDraft
> {
  const exportPoster = usePosterExporter();
  const writeCreation = useCreationWriter();
  return useMutation({
    mutationFn: async draft =>
      writeCreation(
        draft,
        await exportPoster({ ...draft.base, ...draft.settings }),
      ),
    onError: (error: Error) => showExportError(error),
  });
}
