import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Notice,
  Sheet,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import type { Client } from '../../../database/records';
import { useTemplateList } from '../../../hooks/api/useTemplates';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { getToday } from '../../../utils/dates';
import { useBrand } from '../../brand';
import type { AgendaItem } from '../agenda/agenda';
import { createAgendaMessage } from '../agenda/messages';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { OutgoingPreview, type Outgoing } from './OutgoingPreview';
import { SendButtons } from './SendButtons';

export interface ComposeTarget {
  item: AgendaItem;
  client: Client;
}

interface ComposeSheetProps extends ComposeTarget {
  /** Also called once WhatsApp or the share sheet has opened. */
  onClose: () => void;
}

interface ComposerProps extends ComposeSheetProps {
  template?: Outgoing['template'];
  children?: ReactNode;
}

function Composer({
  item,
  client,
  onClose,
  template = null,
  children,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('outreach');
  const appLanguage = useLanguage();
  const language = client.language ?? appLanguage;
  const agentName = useBrand()?.name;
  const [editedMessage, setEditedMessage] = useState<string | null>(null);
  const message =
    editedMessage ??
    createAgendaMessage(item, client, {
      language,
      agentName,
      today: getToday(),
    });
  const outgoing = { client, language, template, message };
  const confirmDiscard = useDiscardConfirmation();

  async function dismissSheet(): Promise<void> {
    if (editedMessage === null || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(
        `composer.titles.${item.kind === 'task' ? 'enquiry' : item.kind}`,
      )}
      onClose={dismissSheet}
      footer={
        <SendButtons
          outgoing={outgoing}
          purpose={item.kind}
          reference={item.reference}
          onOpened={onClose}
        />
      }
    >
      <OutgoingPreview outgoing={outgoing} onMessageChange={setEditedMessage}>
        {children}
      </OutgoingPreview>
    </Sheet>
  );
}

/** Adds a poster for the occasion in the client's language, or says why there is none. */
function PosterComposer({
  tag,
  ...props
}: ComposeSheetProps & { tag: 'birthday' | 'anniversary' }): ReactElement {
  const { t } = useTranslation('outreach');
  const navigation = useNavigation();
  const appLanguage = useLanguage();
  const hasBrand = useBrand() !== null;
  const templateQuery = useTemplateList({ tag });
  const [designIndex, setDesignIndex] = useState(0);
  const language = props.client.language ?? appLanguage;
  const templates = (templateQuery.data ?? []).filter(
    template =>
      template.language === language &&
      template.mediaType === 'image' &&
      template.width === template.height,
  );

  function openBrandKit(): void {
    props.onClose();
    navigation.navigate('BrandKit');
  }

  function renderPosterStatus(): ReactNode {
    if (!hasBrand) {
      return (
        <Notice
          message={t('composer.needsBrand')}
          action={{ label: t('composer.openBrandKit'), onPress: openBrandKit }}
        />
      );
    }
    if (templateQuery.isPending) {
      return (
        <SkeletonGroup>
          <SkeletonBlock height={200} />
        </SkeletonGroup>
      );
    }
    if (templates.length === 0) {
      return <Notice tone="warning" message={t('composer.noPoster')} />;
    }
    return (
      templates.length > 1 && (
        <Button
          variant="text"
          size="small"
          icon="shuffle"
          label={t('composer.changePoster')}
          onPress={() => setDesignIndex(designIndex + 1)}
          style={styles.changeButton}
        />
      )
    );
  }

  return (
    <Composer
      {...props}
      template={hasBrand ? templates[designIndex % templates.length] : null}
    >
      {renderPosterStatus()}
    </Composer>
  );
}

/** The first of the two taps: shows what will be sent, and to whom. */
export function ComposeSheet(props: ComposeSheetProps): ReactElement {
  const { kind } = props.item;
  return kind === 'birthday' || kind === 'anniversary' ? (
    <PosterComposer {...props} tag={kind} />
  ) : (
    <Composer {...props} />
  );
}

const styles = StyleSheet.create({
  changeButton: { alignSelf: 'center', marginVertical: -spacing.md },
});
