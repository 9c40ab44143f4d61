import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../../components/common';
import type { CreationDraft } from '../../hooks/useCreations';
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
  const saver = useCreationSharer();
  const sharer = useCreationSharer();

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('actions.save')}
        onPress={() => saver.saveCreation(draft, onSaved)}
        isLoading={saver.isRendering}
        isDisabled={isDisabled || sharer.isRendering}
      />
      <Button
        icon="share-social"
        label={t('actions.share')}
        onPress={() => sharer.shareCreation(draft, onSaved)}
        isLoading={sharer.isRendering}
        isDisabled={isDisabled || saver.isRendering}
      />
    </ButtonRow>
  );
}
