import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  EmptyState,
  SearchField,
} from '../../../components/common';
import { joinDetails } from '../../../utils/text';
import type { Plan } from '../websiteForm';

interface PlanPickerSheetProps {
  plans: Plan[];
  onPick: (plan: Plan) => void;
  onClose: () => void;
}

export function describePlan({ details }: Plan): string {
  return joinDetails([details.insurer, details.planNumber]);
}

export function PlanPickerSheet({
  plans,
  onPick,
  onClose,
}: PlanPickerSheetProps): ReactElement {
  const { t } = useTranslation('website');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matchingPlans = plans.filter(plan =>
    `${plan.title} ${describePlan(plan)}`.toLowerCase().includes(query),
  );
  return (
    <ActionSheet
      title={t('plans.add')}
      onClose={onClose}
      actions={matchingPlans.map(plan => ({
        title: plan.title,
        subtitle: describePlan(plan),
        icon: 'shield-checkmark-outline',
        onPress: () => onPick(plan),
      }))}
    >
      <SearchField
        label={t('plans.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matchingPlans.length === 0 && (
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('plans.noMatch')}
          message={t('plans.noMatchHint')}
        />
      )}
    </ActionSheet>
  );
}
