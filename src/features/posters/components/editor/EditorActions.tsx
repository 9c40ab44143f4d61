import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../../components/common';
import { useShareActions } from '../../../share';
import { useSavePoster, type CreationDraft } from '../../hooks/useCreations';
import { useCreationSharer } from '../../hooks/useCreationSharer';

interface EditorActionsProps {
  draft: CreationDraft;
  isDisabled: boolean;
  onSaved: () => void;
}

/** Both buttons store the Creation. Save also copies it to the phone's gallery. */
export function EditorActions({
  draft,
  isDisabled,
  onSaved,
}: EditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const { saveToGallery } = useShareActions();
  const { shareCreation, isRendering } = useCreationSharer();
  const posterSave = useSavePoster();

  function savePoster(): void {
    posterSave.mutate(draft, {
      onSuccess(file) {
        onSaved();
        saveToGallery({ ...file, creationId: draft.id });
      },
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('actions.save')}
        onPress={savePoster}
        isLoading={posterSave.isPending}
        isDisabled={isDisabled || isRendering}
      />
      <Button
        icon="share-social"
        label={t('actions.share')}
        onPress={() => shareCreation(draft, onSaved)}
        isLoading={isRendering}
        isDisabled={isDisabled || posterSave.isPending}
      />
    </ButtonRow>
  );
}
