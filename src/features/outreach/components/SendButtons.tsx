import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../api/endpoints/templates';
import { AppText, Button, ButtonRow } from '../../../components/common';
import { showExportError, usePosterExporter } from '../../posters';
import { useShareActions, type ShareResult } from '../../share';
import { createHeading } from '../agenda/messages';
import type { Outgoing } from './OutgoingPreview';

interface SendButtonsProps {
  outgoing: Outgoing;
  /** Stored on the ShareEvent. */
  purpose: string;
  reference: string;
  onOpened: (eventId: string) => void;
}

/** Opens WhatsApp with the message, or the share sheet with the poster. */
export function SendButtons({
  outgoing: { client, language, template, message },
  purpose,
  reference,
  onOpened,
}: SendButtonsProps): ReactElement {
  const { t } = useTranslation('outreach');
  const { openChat, shareFile } = useShareActions();
  const exportPoster = usePosterExporter();
  const [activeTarget, setActiveTarget] = useState<'chat' | 'poster' | null>(
    null,
  );
  const details = {
    clientId: client.id,
    recipientPhone: client.phone,
    purpose,
    reference,
  };
  const text = message.trim();

  async function openTarget(
    target: 'chat' | 'poster',
    share: () => Promise<ShareResult | null>,
  ): Promise<void> {
    setActiveTarget(target);
    const result = await share();
    setActiveTarget(null);
    if (result?.eventId) {
      onOpened(result.eventId);
    }
  }

  async function sharePoster(
    posterTemplate: Template,
  ): Promise<ShareResult | null> {
    try {
      const file = await exportPoster({
        template: posterTemplate,
        heading: createHeading(client, language),
      });
      return await shareFile({
        ...details,
        ...file,
        caption: text || undefined,
      });
    } catch (error) {
      showExportError(error);
      return null;
    }
  }

  return (
    <>
      {template && (
        <AppText
          variant="caption"
          tone="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t('composer.chooseRecipient', { name: client.name })}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant={template ? 'outline' : 'solid'}
          icon="logo-whatsapp"
          label={t('composer.sendMessage')}
          isDisabled={text === '' || activeTarget !== null}
          onPress={() =>
            openTarget('chat', () =>
              openChat({ ...details, phoneNumber: client.phone, text }),
            )
          }
        />
        {template && (
          <Button
            icon="share-social"
            label={t('composer.sharePoster')}
            isLoading={activeTarget === 'poster'}
            isDisabled={activeTarget === 'chat'}
            onPress={() => openTarget('poster', () => sharePoster(template))}
          />
        )}
      </ButtonRow>
    </>
  );
}
