import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Chip,
  EmptyState,
  PageSkeleton,
  QueryState,
  Screen,
  ScrollRow,
  showToast,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { usePlatform } from '../../../platform/context';
import type { FilePath } from '../../../platform/types';
import { createStyles, SCREEN_GUTTER, spacing } from '../../../theme';
import { useShareActions } from '../../share';
import { useReportPdf } from '../hooks/useReportPdf';
import type { MemberRecords } from '../report/reportRecords';

interface ReportPreviewProps {
  owner: MemberRecords;
  /** The family members who have something to report. */
  relatives: MemberRecords[];
}

export function ReportPreview({
  owner,
  relatives,
}: ReportPreviewProps): ReactElement {
  const { t } = useTranslation('outreach');
  const styles = useStyles();
  const {
    fileSystem,
    printer,
    views: { PdfView },
  } = usePlatform();
  const { shareFile } = useShareActions();
  const { client } = owner;
  const appLanguage = useLanguage();
  const [language, setLanguage] = useState(client.language ?? appLanguage);
  const [includesFamily, setIncludesFamily] = useState(true);
  const [unreadablePath, setUnreadablePath] = useState<FilePath | null>(null);
  const pdfQuery = useReportPdf({
    language,
    members: includesFamily ? [owner, ...relatives] : [owner],
  });
  const path = pdfQuery.data;

  return (
    <Screen
      title={t('report.title')}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="print-outline"
            label={t('report.print')}
            isDisabled={!path}
            onPress={() =>
              path &&
              printer
                .printPdf(path)
                .catch(() =>
                  showToast(t('report.printFailed'), { tone: 'error' }),
                )
            }
          />
          <Button
            icon="share-social"
            label={t('report.share')}
            isDisabled={!path}
            onPress={() =>
              path &&
              shareFile({
                path,
                mimeType: 'application/pdf',
                clientId: client.id,
                purpose: 'report',
              })
            }
          />
        </ButtonRow>
      }
    >
      <View style={styles.options}>
        <ScrollRow>
          {LANGUAGES.map(option => (
            <Chip
              key={option}
              label={LANGUAGE_NAMES[option]}
              isSelected={option === language}
              onPress={() => setLanguage(option)}
            />
          ))}
          {relatives.length > 0 && (
            <Chip
              role="checkbox"
              icon="people-outline"
              label={t('report.includeFamily')}
              isSelected={includesFamily}
              onPress={() => setIncludesFamily(!includesFamily)}
            />
          )}
        </ScrollRow>
      </View>
      <QueryState
        query={pdfQuery}
        skeleton={<PageSkeleton style={styles.skeleton} />}
      >
        {pdfPath =>
          pdfPath === unreadablePath ? (
            <EmptyState
              icon="document-text-outline"
              title={t('report.title')}
              message={t('report.previewFailed')}
            />
          ) : (
            <PdfView
              uri={fileSystem.getUri(pdfPath)}
              onError={() => setUnreadablePath(pdfPath)}
              style={styles.pdf}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  options: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.xs },
  skeleton: { flex: 1, paddingHorizontal: SCREEN_GUTTER, overflow: 'hidden' },
  pdf: { flex: 1, backgroundColor: colors.mutedFill },
}));
