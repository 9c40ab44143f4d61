import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  EmptyState,
  SearchField,
} from '../../../components/common';
import type { Language } from '../../../i18n/languages';
import {
  getAppearance,
  searchTranslations,
  useDescribeItem,
} from '../../reference';
import type { Plan } from '../websiteForm';

interface PlanPickerSheetProps {
  /** Every translation of the plans on offer. */
  plans: Plan[];
  language: Language;
  onPick: (plan: Plan) => void;
  onClose: () => void;
}

export function PlanPickerSheet({
  plans,
  language,
  onPick,
  onClose,
}: PlanPickerSheetProps): ReactElement {
  const { t } = useTranslation('website');
  const describeItem = useDescribeItem();
  const [searchText, setSearchText] = useState('');
  const matchingPlans = searchTranslations(plans, searchText, language);
  return (
    <ActionSheet
      title={t('plans.add')}
      onClose={onClose}
      actions={matchingPlans.map(plan => ({
        ...getAppearance(plan),
        title: plan.title,
        subtitle: describeItem(plan),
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
