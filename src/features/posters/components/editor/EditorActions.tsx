import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../../components/common';
import { useCreationSharer } from '../../hooks/useCreationSharer';
import { usePosterText } from '../../hooks/usePosterText';
import type { PosterBase } from '../../posterBase';
import { isTextTooLong, type PosterStyle } from '../../posterSettings';

interface EditorActionsProps {
  creationId: string;
  base: PosterBase;
  posterStyle: PosterStyle;
  onSaved: () => void;
}

/** Both buttons store the Creation. Save also copies it to the phone's gallery. */
export function EditorActions({
  creationId,
  base,
  posterStyle,
  onSaved,
}: EditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const saver = useCreationSharer();
  const sharer = useCreationSharer();
  const { text, setSavedText } = usePosterText();
  const draft = { id: creationId, base, settings: { ...posterStyle, ...text } };
  const isDisabled =
    isTextTooLong(text, 'heading') || isTextTooLong(text, 'message');

  function markSaved(): void {
    setSavedText(text);
    onSaved();
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('actions.save')}
        onPress={() => saver.saveCreation(draft, markSaved)}
        isLoading={saver.isRendering}
        isDisabled={isDisabled || sharer.isRendering}
      />
      <Button
        icon="share-social"
        label={t('actions.share')}
        onPress={() => sharer.shareCreation(draft, markSaved)}
        isLoading={sharer.isRendering}
        isDisabled={isDisabled || saver.isRendering}
      />
    </ButtonRow>
  );
}
