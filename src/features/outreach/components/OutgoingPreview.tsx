import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { ListRow, RowGroup, TextBox } from '../../../components/common';
import type { Client } from '../../../database/records';
import { LANGUAGE_NAMES, type Language } from '../../../i18n/languages';
import { SCREEN_GUTTER } from '../../../theme';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { ClientAvatar } from '../../clients';
import { PosterPreview } from '../../posters';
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

const styles = StyleSheet.create({
  poster: { alignItems: 'center' },
});
