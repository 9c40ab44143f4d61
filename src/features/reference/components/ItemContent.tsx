import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../../../components/common';
import type { ReferenceItem } from '../kinds';
import { BodyText } from './BodyText';
import { GuideSteps } from './GuideSteps';
import { PlanFacts } from './PlanFacts';
import { ReviewPoints } from './ReviewPoints';

interface ItemContentProps {
  item: ReferenceItem;
}

function KindDetails({ item }: ItemContentProps): ReactElement | null {
  const { t } = useTranslation('reference');
  switch (item.kind) {
    case 'plan':
      return <PlanFacts details={item.details} />;
    case 'guide':
      return <GuideSteps details={item.details} />;
    case 'circular':
      return item.body ? <Notice message={t('circularNotice')} /> : null;
    case 'form':
      return item.fileUrl ? null : <Notice message={t('file.missing')} />;
    case 'review':
      return (
        <>
          <ReviewPoints
            title={t('strengths')}
            points={item.details.strengths}
            icon="checkmark-circle"
            accent="emerald"
          />
          <ReviewPoints
            title={t('limitations')}
            points={item.details.limitations}
            icon="alert-circle"
            accent="amber"
          />
        </>
      );
    default:
      return null;
  }
}

/** Everything under the heading of a page that is not a message. */
export function ItemContent({ item }: ItemContentProps): ReactElement {
  const { t } = useTranslation('reference');
  return (
    <>
      <KindDetails item={item} />
      {!!item.body && <BodyText body={item.body} />}
      {!!item.sourceName && (
        <AppText variant="small" tone="textSecondary">
          {t('source', { sourceName: item.sourceName })}
        </AppText>
      )}
    </>
  );
}
