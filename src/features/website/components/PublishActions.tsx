import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestedSlug, type Website } from '../../../api/endpoints/website';
import {
  Button,
  ButtonRow,
  Dialog,
  showRequestError,
  showToast,
} from '../../../components/common';
import { usePublishWebsite } from '../../../hooks/api/useWebsite';
import { useIsOnline } from '../../../store/connectionStore';
import { useWebsiteLinks } from '../hooks/useWebsiteLinks';

interface PublishActionsProps {
  website: Website;
  onEdit: () => void;
}

interface SlugConflict {
  slug: string;
  suggestedSlug: string;
}

export function PublishActions({
  website,
  onEdit,
}: PublishActionsProps): ReactElement {
  const { t } = useTranslation('website');
  const isOnline = useIsOnline();
  const publish = usePublishWebsite();
  const { openPreview, isOpeningPreview } = useWebsiteLinks();
  const [conflict, setConflict] = useState<SlugConflict | null>(null);

  async function publishAt(slug: string): Promise<void> {
    setConflict(null);
    try {
      await publish.mutateAsync(slug);
      showToast(t('publish.done'));
    } catch (error) {
      const suggestedSlug = getSuggestedSlug(error);
      if (suggestedSlug) {
        setConflict({ slug, suggestedSlug });
      } else {
        showRequestError(error);
      }
    }
  }

  function editSlug(): void {
    setConflict(null);
    onEdit();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon="eye-outline"
          label={t('preview')}
          onPress={openPreview}
          isLoading={isOpeningPreview}
          isDisabled={!isOnline}
        />
        <Button
          label={t(`publish.${website.state}`)}
          onPress={() => publishAt(website.slug)}
          isLoading={publish.isPending}
          isDisabled={!isOnline}
        />
      </ButtonRow>
      {conflict && (
        <Dialog
          icon="link-outline"
          accent="amber"
          title={t('conflict.title')}
          message={t('conflict.message', { ...conflict })}
          onClose={() => setConflict(null)}
        >
          <Button
            label={t('conflict.accept', { ...conflict })}
            onPress={() => publishAt(conflict.suggestedSlug)}
          />
          <Button
            variant="outline"
            label={t('conflict.edit')}
            onPress={editSlug}
          />
        </Dialog>
      )}
    </>
  );
}
