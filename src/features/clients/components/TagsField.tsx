import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxChips, Field, IconButton } from '../../../components/common';
import { FormTextField, type SchemaForm } from '../../../components/form';
import type { Client } from '../../../database/records';
import { listByFrequency } from '../../../utils/collections';
import { toggleItem } from '../../../utils/toggleItem';
import { addTag, type ClientValues } from '../clientSchema';

const MAX_SUGGESTION_COUNT = 10;

interface TagsFieldProps {
  form: SchemaForm<ClientValues>;
  /** Their most used tags are offered as choices. */
  clients: readonly Client[];
}

export function TagsField({ form, clients }: TagsFieldProps): ReactElement {
  const { t } = useTranslation('clients');
  const tags = useWatch({ control: form.control, name: 'tags' });
  const knownTags = useMemo(
    () => listByFrequency(clients.flatMap(client => client.tags)),
    [clients],
  );
  const options = [
    ...new Set([...knownTags.slice(0, MAX_SUGGESTION_COUNT), ...tags]),
  ];
  const setTags = (nextTags: string[]): void =>
    form.setValue('tags', nextTags, { shouldDirty: true });

  async function addNewTag(): Promise<void> {
    if (await form.trigger('newTag')) {
      const text = form.getValues('newTag').trim();
      setTags(
        addTag(
          tags,
          knownTags.find(tag => tag.toLowerCase() === text.toLowerCase()) ??
            text,
        ),
      );
      form.resetField('newTag');
    }
  }

  return (
    <>
      {options.length > 0 && (
        <Field label={t('form.tags')} isOptional>
          <CheckboxChips
            options={options.map(tag => ({ value: tag, label: tag }))}
            values={tags}
            onToggle={tag => setTags(toggleItem(tags, tag))}
          />
        </Field>
      )}
      <FormTextField
        control={form.control}
        name="newTag"
        label={t('form.newTag')}
        isOptional
        placeholder={t('form.newTagPlaceholder')}
        submitBehavior="submit"
        onSubmitEditing={addNewTag}
        trailing={
          <IconButton
            icon="add-circle-outline"
            label={t('form.addTag')}
            onPress={addNewTag}
          />
        }
      />
    </>
  );
}
