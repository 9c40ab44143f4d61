import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  type IconName,
  type TextTone,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import type { AccentName } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatExactRupees } from '../../../utils/money';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import type { PlannedRow } from '../importPlan';
import { ISSUE_SEVERITIES } from '../parsing/cellReader';
import { abbreviateText } from '../parsing/cellText';

const ISSUE_TONES = {
  error: 'danger',
  warning: 'warning',
  notice: 'textSecondary',
} satisfies Record<string, TextTone>;

function getAppearance({ status, isNewClient }: PlannedRow): {
  icon: IconName;
  accent: AccentName;
} {
  if (status === 'new') {
    return isNewClient
      ? { icon: 'person-add-outline', accent: 'emerald' }
      : { icon: 'shield-checkmark-outline', accent: 'blue' };
  }
  return status === 'duplicate'
    ? { icon: 'copy-outline', accent: 'slate' }
    : { icon: 'alert-circle-outline', accent: 'red' };
}

/** Shows the values as they were understood, so that a wrong column or date order is noticed. */
export function PreviewRow({
  row,
  hasRowNumbers,
}: {
  row: PlannedRow;
  hasRowNumbers: boolean;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const language = useLanguage();
  const { client, policy, rowNumber, firstRowNumber } = row;
  const clientDetails = joinDetails([
    hasRowNumbers && t('preview.row', { rowNumber }),
    client && formatPhoneNumber(client.phone),
    client?.dob &&
      t('preview.born', { date: formatDate(client.dob, language) }),
  ]);
  const policyDetails =
    policy &&
    joinDetails([
      policy.planName,
      policy.policyNo,
      policy.premium > 0 &&
        `${formatExactRupees(policy.premium)} ${t(`modes.${policy.mode}`)}`,
    ]);
  const duplicateReason =
    firstRowNumber === null
      ? t('preview.alreadySaved')
      : t(hasRowNumbers ? 'preview.sameAsRow' : 'preview.repeated', {
          rowNumber: firstRowNumber,
        });

  return (
    <ListRow
      {...getAppearance(row)}
      title={abbreviateText(row.name) || t('preview.noName')}
      subtitle={clientDetails}
    >
      {!!policyDetails && (
        <AppText variant="caption" tone="textSecondary">
          {policyDetails}
        </AppText>
      )}
      {row.status === 'duplicate' && (
        <AppText variant="label">{duplicateReason}</AppText>
      )}
      {row.status === 'new' && !row.isNewClient && (
        <AppText variant="label">{t('preview.policyOnly')}</AppText>
      )}
      {row.issues.map(({ code, field, value }) => (
        <AppText
          key={`${code} ${field}`}
          variant="caption"
          tone={ISSUE_TONES[ISSUE_SEVERITIES[code]]}
        >
          {t(`issues.${code}`, {
            field: field && t(`fields.${field}`),
            value: abbreviateText(value),
          })}
        </AppText>
      ))}
    </ListRow>
  );
}
