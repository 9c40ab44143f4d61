import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  IconButton,
  ListRow,
  ListSkeleton,
  Notice,
  RowGroup,
} from '../../../components/common';
import { useContent } from '../../../hooks/api/useContent';
import type { Language } from '../../../i18n/languages';
import { getAppearance, useDescribeItem } from '../../reference';
import { MAX_PLAN_COUNT, resolvePlans } from '../websiteForm';
import { PlanPickerSheet } from './PlanPickerSheet';

interface PlansFieldProps {
  language: Language;
  planIds: string[];
  onChange: (planIds: string[]) => void;
}

export function PlansField({
  language,
  planIds,
  onChange,
}: PlansFieldProps): ReactElement {
  const { t } = useTranslation(['website', 'common']);
  const { data: plans, error, refetch } = useContent('plan');
  const describeItem = useDescribeItem();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!plans) {
    return (
      <Field label={t('plans.label')}>
        {error ? (
          <Notice
            tone="warning"
            message={t('plans.loadFailed')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        ) : (
          <ListSkeleton rowCount={1} />
        )}
      </Field>
    );
  }

  const selectedPlans = resolvePlans(planIds, plans, language);
  const selectedIds = selectedPlans.map(plan => plan.id);
  return (
    <Field
      label={t('plans.label')}
      counter={`${selectedPlans.length} / ${MAX_PLAN_COUNT}`}
      hint={t('plans.hint')}
    >
      {selectedPlans.length > 0 && (
        <RowGroup>
          {selectedPlans.map(plan => (
            <ListRow
              key={plan.id}
              {...getAppearance(plan)}
              title={plan.title}
              subtitle={describeItem(plan)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('plans.remove', { title: plan.title })}
                  onPress={() =>
                    onChange(selectedIds.filter(id => id !== plan.id))
                  }
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {selectedPlans.length < MAX_PLAN_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t('plans.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <PlanPickerSheet
          plans={plans.filter(
            ({ itemId }) => !selectedPlans.some(plan => plan.itemId === itemId),
          )}
          language={language}
          onPick={plan => onChange([...selectedIds, plan.id])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
