import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ChoiceChips,
  IconButton,
  RowGroup,
  SwitchRow,
} from '../../../components/common';
import {
  FormDateField,
  FormScreen,
  FormTextField,
  useSchemaForm,
} from '../../../components/form';
import { RECORD_LIMITS } from '../../../database/recordLimits';
import type { Task } from '../../../database/records';
import { useRecord, useSaveRecord } from '../../../hooks/api/useRecords';
import { addCalendarDays, getToday } from '../../../utils/dates';
import { ClientField } from '../../clients';
import { taskSchema, toTaskDraft, toTaskValues } from '../taskSchema';

const DAY_SHORTCUTS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

interface TaskFormProps {
  /** A stored task, or the presets of a new one. */
  task: Partial<Task>;
  onDelete?: () => void;
}

export function TaskForm({ task, onDelete }: TaskFormProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const saveTask = useSaveRecord('task');
  const form = useSchemaForm(taskSchema, toTaskValues(task, new Date()));
  const { control } = form;
  const [dueDate, clientId] = useWatch({
    control,
    name: ['dueDate', 'clientId'],
  });
  const client = useRecord('client', clientId).data;
  const isStored = task.id !== undefined;

  return (
    <FormScreen
      title={t(isStored ? 'editTitle' : 'add')}
      form={form}
      onSave={values =>
        saveTask.mutateAsync({
          ...toTaskDraft(values),
          id: task.id,
          // Null when the client was deleted while the form was open.
          clientId: client === null ? null : clientId,
        })
      }
      headerActions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t('delete')}
            onPress={onDelete}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={RECORD_LIMITS.task.title}
      />
      <View>
        <FormDateField
          control={control}
          name="dueDate"
          label={t('form.dueDate')}
          isOptional
        />
        <ChoiceChips
          label={t('form.shortcuts')}
          value={dueDate}
          onChange={date =>
            form.setValue('dueDate', date, { shouldDirty: true })
          }
          options={DAY_SHORTCUTS.map(({ name, dayCount }) => ({
            value: addCalendarDays(getToday(), dayCount),
            label: t(`days.${name}`),
          }))}
        />
      </View>
      {dueDate !== null && (
        <FormDateField
          control={control}
          name="dueTime"
          mode="time"
          label={t('form.dueTime')}
        />
      )}
      <ClientField
        clientId={clientId}
        onChange={id => form.setValue('clientId', id, { shouldDirty: true })}
      />
      {isStored && client && (
        <Button
          variant="tinted"
          icon="person-outline"
          label={t('form.openClient')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ClientDetail', { clientId: client.id }),
            )
          }
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        isOptional
        multiline
      />
      {isStored && (
        <RowGroup>
          <Controller
            control={control}
            name="done"
            render={({ field }) => (
              <SwitchRow
                icon="checkmark-circle"
                title={t('form.done')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
