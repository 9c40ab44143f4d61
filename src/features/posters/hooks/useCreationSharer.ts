import { useNavigation } from '@react-navigation/native';
import type { Template } from '../../../api/endpoints/templates';
import { waitUntilClosed } from '../../../navigation/waitUntilClosed';
import { usePlatform } from '../../../platform/context';
import { useAccountGetter } from '../../../services/account';
import { useShareActions } from '../../share';
import { createCreationFiles } from '../creationFiles';
import { pickSettings } from '../posterSettings';
import { useSavePoster, type CreationDraft } from './useCreations';

/** Renders and stores the draft, and calls `onSaved` once it is stored. */
type ExportCreation = (draft: CreationDraft, onSaved?: () => void) => void;

interface CreationSharer {
  /** Ends on the Share screen. */
  shareCreation: ExportCreation;
  /** Also copies the file to the phone's gallery. */
  saveCreation: ExportCreation;
  isRendering: boolean;
}

/** A poster is rendered at once. A video opens VideoExport, which the user may cancel. */
export function useCreationSharer(): CreationSharer {
  const navigation = useNavigation();
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const { saveToGallery } = useShareActions();
  const posterSave = useSavePoster();

  /** Resolves to whether the video is stored when the user leaves VideoExport. */
  async function exportVideo(
    draft: CreationDraft,
    template: Template,
    shouldSaveToGallery: boolean,
  ): Promise<boolean> {
    const files = createCreationFiles(fileSystem, getAccount());
    const settings = pickSettings(draft.settings);
    navigation.navigate('VideoExport', {
      creationId: draft.id,
      template,
      settings,
      shouldSaveToGallery,
    });
    await waitUntilClosed(['VideoExport']);
    return (
      (await files.findExport({
        id: draft.id,
        templateId: template.id,
        ...settings,
      })) !== null
    );
  }

  function createExporter(shouldSaveToGallery: boolean): ExportCreation {
    return async (draft, onSaved) => {
      const { template } = draft.base;
      if (template?.mediaType === 'video') {
        if (await exportVideo(draft, template, shouldSaveToGallery)) {
          onSaved?.();
        }
        return;
      }
      posterSave.mutate(draft, {
        onSuccess(file) {
          onSaved?.();
          const share = { ...file, creationId: draft.id };
          if (shouldSaveToGallery) {
            saveToGallery(share);
          } else {
            navigation.navigate('Share', share);
          }
        },
      });
    };
  }

  return {
    shareCreation: createExporter(false),
    saveCreation: createExporter(true),
    isRendering: posterSave.isPending,
  };
}
