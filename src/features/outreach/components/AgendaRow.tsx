import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListRow,
  Tag,
  type IconName,
} from '../../../components/common';
import type { Client } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing, type AccentName } from '../../../theme';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { getFollowingDueDate } from '../../../utils/dueDates';
import { useCallClient } from '../../clients';
import { useToggleTask } from '../../tasks';
import type { AgendaItem, AgendaKind, PolicyItem } from '../agenda/agenda';
import { describeAgendaItem } from '../agenda/describeItem';
import type { ContactLog } from '../hooks/useContactLog';
import { useMoveDueDate } from '../hooks/useMoveDueDate';

const APPEARANCES: Record<AgendaKind, { icon: IconName; accent: AccentName }> =
  {
    enquiry: { icon: 'globe', accent: 'blue' },
    birthday: { icon: 'gift', accent: 'rose' },
    anniversary: { icon: 'heart', accent: 'violet' },
    premiumDue: { icon: 'calendar', accent: 'orange' },
    maturity: { icon: 'ribbon', accent: 'green' },
    task: { icon: 'checkmark-circle', accent: 'cyan' },
  };

const CONTACT_ACTIONS = {
  enquiry: 'reply',
  birthday: 'wish',
  anniversary: 'wish',
  premiumDue: 'remind',
  maturity: 'inform',
} as const;

export interface AgendaRowProps {
  item: AgendaItem;
  today: CalendarDate;
  contactLog: ContactLog;
  onCompose: (item: AgendaItem, client: Client) => void;
}

function MoveDueButton({
  item: { policy, client },
}: {
  item: PolicyItem;
}): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const moveDueDate = useMoveDueDate();
  const date = getFollowingDueDate(policy);
  const label = date
    ? t('due.moveTo', { date: formatDate(date, language) })
    : t('due.clear');
  return (
    <Button
      variant="text"
      size="small"
      icon="play-skip-forward"
      label={label}
      accessibilityLabel={`${label}: ${client.name}`}
      onPress={() => moveDueDate(policy)}
      style={styles.moveButton}
    />
  );
}

function RowAction({
  item,
  contactLog,
  onCompose,
  title,
}: AgendaRowProps & { title: string }): ReactElement {
  const { t } = useTranslation(['outreach', 'common']);
  const toggleTask = useToggleTask();
  const callClient = useCallClient();
  const { kind, client } = item;
  const isContacted = contactLog.isContacted(item);
  const renderButton = (
    label: string,
    onPress: () => void,
    variant: 'tinted' | 'text' = 'tinted',
  ): ReactElement => (
    <Button
      variant={variant}
      size="small"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={onPress}
      style={styles.action}
    />
  );

  if (kind !== 'task' && client && !isContacted) {
    return client.isMessagingOptedOut
      ? renderButton(t('actions.call'), () =>
          callClient(client, item.reference),
        )
      : renderButton(t(`actions.${CONTACT_ACTIONS[kind]}`), () =>
          onCompose(item, client),
        );
  }
  return 'task' in item
    ? renderButton(t('actions.done'), () => toggleTask(item.task))
    : renderButton(
        t('common:actions.undo'),
        () => contactLog.undoContact(item),
        'text',
      );
}

export function AgendaRow({
  canMoveDue = false,
  ...props
}: AgendaRowProps & { canMoveDue?: boolean }): ReactElement {
  const { t } = useTranslation('outreach');
  const language = useLanguage();
  const navigation = useNavigation();
  const { item, today, contactLog } = props;
  const { title, subtitle } = describeAgendaItem(item, today, language);

  const isContacted = contactLog.isContacted(item);

  function openItem(): void {
    if ('task' in item) {
      navigation.navigate('TaskForm', { taskId: item.task.id });
    } else {
      navigation.navigate('ClientDetail', { clientId: item.client.id });
    }
  }

  return (
    <View>
      <ListRow
        {...APPEARANCES[item.kind]}
        title={title}
        subtitle={subtitle}
        subtitleTone={
          item.date < today && item.kind !== 'enquiry' ? 'danger' : undefined
        }
        childrenLabel={isContacted ? t('row.contacted') : undefined}
        onPress={openItem}
        trailing={<RowAction {...props} title={title} />}
      >
        {isContacted && (
          <View style={styles.tag}>
            <Tag icon="checkmark" accent="emerald" label={t('row.contacted')} />
          </View>
        )}
      </ListRow>
      {item.kind === 'premiumDue' && (canMoveDue || item.date <= today) && (
        <MoveDueButton item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
  tag: { marginTop: spacing.xs },
  // Aligned with the row's text.
  moveButton: {
    alignSelf: 'flex-start',
    marginLeft: 64,
    marginRight: spacing.md,
    marginTop: -spacing.md,
  },
});
