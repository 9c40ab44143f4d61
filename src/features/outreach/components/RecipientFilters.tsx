import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckboxChips,
  Field,
  RowGroup,
  SwitchRow,
  type Option,
} from '../../../components/common';
import type { Client } from '../../../database/records';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import { listByFrequency } from '../../../utils/collections';
import { toggleItem } from '../../../utils/toggleItem';
import { PIPELINE_STAGES } from '../../clients';
import { listCities, type RecipientFilter } from '../campaign/recipients';

const COLLAPSED_OPTION_COUNT = 8;

interface MultiChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

function MultiChoice<Value extends string>({
  label,
  options,
  values,
  onChange,
}: MultiChoiceProps<Value>): ReactElement | null {
  const { t } = useTranslation('outreach');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = isExpanded
    ? options
    : options.slice(0, COLLAPSED_OPTION_COUNT);
  if (options.length === 0) {
    return null;
  }
  return (
    <Field label={label}>
      <CheckboxChips
        options={visibleOptions}
        values={values}
        onToggle={value => onChange(toggleItem(values, value))}
      >
        {visibleOptions.length < options.length && (
          <Button
            variant="text"
            size="small"
            label={t('campaign.showAll', { optionCount: options.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CheckboxChips>
    </Field>
  );
}

interface RecipientFiltersProps {
  clients: readonly Client[];
  filter: RecipientFilter;
  onChange: (filter: RecipientFilter) => void;
}

const toOption = (value: string): Option<string> => ({ value, label: value });

export function RecipientFilters({
  clients,
  filter,
  onChange,
}: RecipientFiltersProps): ReactElement {
  const { t } = useTranslation(['outreach', 'clients']);
  const tagOptions = useMemo(
    () => listByFrequency(clients.flatMap(client => client.tags)).map(toOption),
    [clients],
  );
  const cityOptions = useMemo(
    () => listCities(clients).map(toOption),
    [clients],
  );
  return (
    <>
      <MultiChoice
        label={t('clients:form.stage')}
        options={PIPELINE_STAGES.map(value => ({
          value,
          label: t(`clients:stageFilters.${value}`),
        }))}
        values={filter.stages}
        onChange={stages => onChange({ ...filter, stages })}
      />
      <MultiChoice
        label={t('clients:form.tags')}
        options={tagOptions}
        values={filter.tags}
        onChange={tags => onChange({ ...filter, tags })}
      />
      <MultiChoice
        label={t('clients:form.city')}
        options={cityOptions}
        values={filter.cities}
        onChange={cities => onChange({ ...filter, cities })}
      />
      <MultiChoice
        label={t('clients:form.language')}
        options={LANGUAGE_OPTIONS}
        values={filter.languages}
        onChange={languages => onChange({ ...filter, languages })}
      />
      <RowGroup>
        <SwitchRow
          icon="home"
          accent="violet"
          title={t('campaign.onePerFamily')}
          subtitle={t('campaign.onePerFamilyHint')}
          isOn={filter.isOnePerFamily}
          onChange={isOnePerFamily => onChange({ ...filter, isOnePerFamily })}
        />
      </RowGroup>
    </>
  );
}
