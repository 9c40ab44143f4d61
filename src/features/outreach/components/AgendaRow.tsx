import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListRow,
  Tag,
  type Action,
  type IconName,
} from '../../../components/common';
import type { Client, Task } from '../../../database/records';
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

interface AgendaRowProps {
  item: AgendaItem;
  today: CalendarDate;
  contactLog: ContactLog;
  onCompose: (client: Client) => void;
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
      style={styles.secondAction}
    />
  );
}

function CloseEnquiryButton({
  task,
  title,
}: {
  task: Task;
  title: string;
}): ReactElement {
  const { t } = useTranslation('outreach');
  const toggleTask = useToggleTask();
  const label = t('actions.closeEnquiry');
  return (
    <Button
      variant="text"
      size="small"
      icon="checkmark-done"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={() => toggleTask(task)}
      style={styles.secondAction}
    />
  );
}

/** The one thing to do next with an item. */
function useMainAction({
  item,
  contactLog,
  onCompose,
}: AgendaRowProps): Action {
  const { t } = useTranslation(['outreach', 'common']);
  const toggleTask = useToggleTask();
  const callClient = useCallClient();
  const { kind, client } = item;

  if (contactLog.isContacted(item)) {
    return {
      label: t('common:actions.undo'),
      onPress: () => contactLog.undoContact(item),
    };
  }
  if (kind === 'task' || !client) {
    return {
      label: t('actions.done'),
      onPress: () => 'task' in item && toggleTask(item.task),
    };
  }
  return client.isMessagingOptedOut
    ? {
        label: t('actions.call'),
        onPress: () => callClient(client, item.reference),
      }
    : {
        label: t(`actions.${CONTACT_ACTIONS[kind]}`),
        onPress: () => onCompose(client),
      };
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
  const mainAction = useMainAction(props);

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
        maxLineCount={3}
        subtitleTone={
          item.date < today && item.kind !== 'enquiry' ? 'danger' : undefined
        }
        childrenLabel={isContacted ? t('row.contacted') : undefined}
        onPress={openItem}
        button={
          <Button
            {...mainAction}
            variant={isContacted ? 'text' : 'tinted'}
            size="small"
            accessibilityLabel={`${mainAction.label}: ${title}`}
            style={styles.action}
          />
        }
      >
        {isContacted && (
          <View style={styles.tag}>
            <Tag icon="checkmark" accent="emerald" label={t('row.contacted')} />
          </View>
        )}
      </ListRow>
      {item.kind === 'premiumDue' && canMoveDue && (
        <MoveDueButton item={item} />
      )}
      {item.kind === 'enquiry' && isContacted && (
        <CloseEnquiryButton task={item.task} title={title} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
  tag: { marginTop: spacing.xs },
  // Aligned with the row's text.
  secondAction: {
    alignSelf: 'flex-start',
    marginLeft: 64,
    marginRight: spacing.md,
    marginTop: -spacing.md,
  },
});
