import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import {
  AppText,
  Button,
  ButtonRow,
  ListRow,
  RowGroup,
  TextBox,
} from '../../../components/common';
import type { Client } from '../../../database/records';
import { LANGUAGE_NAMES, type Language } from '../../../i18n/languages';
import { SCREEN_GUTTER } from '../../../theme';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { ClientAvatar } from '../../clients';
import {
  PosterPreview,
  showExportError,
  usePosterExporter,
} from '../../posters';
import { useShareActions } from '../../share';
import { createHeading } from '../agenda/messages';

/** What is about to be sent to one client. */
export interface Outgoing {
  client: Client;
  language: Language;
  template: Template | null;
  message: string;
}

const POSTER_HEIGHT_FRACTION = 0.32;

interface OutgoingPreviewProps {
  outgoing: Outgoing;
  onMessageChange: (message: string) => void;
  /** Shown under the poster, or in its place. */
  children?: ReactNode;
}

/** The recipient, her poster and the editable message. */
export function OutgoingPreview({
  outgoing: { client, language, template, message },
  onMessageChange,
  children,
}: OutgoingPreviewProps): ReactElement {
  const { t } = useTranslation('outreach');
  const window = useWindowDimensions();
  const maxPosterLength = Math.min(
    window.height * POSTER_HEIGHT_FRACTION,
    window.width - 2 * SCREEN_GUTTER,
  );
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<ClientAvatar client={client} />}
          title={client.name}
          subtitle={joinDetails([
            formatPhoneNumber(client.phone),
            LANGUAGE_NAMES[language],
          ])}
        />
      </RowGroup>
      {template && (
        <View style={styles.poster}>
          <PosterPreview
            template={template}
            width={
              maxPosterLength * Math.min(1, template.width / template.height)
            }
            heading={createHeading(client, language)}
          />
        </View>
      )}
      {children}
      <TextBox
        label={t('composer.message')}
        placeholder={t('composer.message')}
        value={message}
        onChangeText={onMessageChange}
        multiline
        numberOfLines={template ? 4 : 7}
      />
    </>
  );
}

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
    share: () => Promise<string | null>,
  ): Promise<void> {
    setActiveTarget(target);
    const eventId = await share();
    setActiveTarget(null);
    if (eventId) {
      onOpened(eventId);
    }
  }

  async function sharePoster(posterTemplate: Template): Promise<string | null> {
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
        <AppText variant="caption" tone="textSecondary" align="center">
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

const styles = StyleSheet.create({
  poster: { alignItems: 'center' },
});
