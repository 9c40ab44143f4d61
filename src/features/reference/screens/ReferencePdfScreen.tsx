import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  PageSkeleton,
  QueryState,
  Screen,
  showToast,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { createStyles, SCREEN_GUTTER } from '../../../theme';
import { useShareActions } from '../../share';
import {
  useReferenceFile,
  useRemoveDownload,
} from '../hooks/useReferenceFiles';

export default function ReferencePdfScreen({
  route,
}: ScreenProps<'ReferencePdf'>): ReactElement {
  const { title, ...file } = route.params;
  const { t } = useTranslation(['reference', 'common']);
  const styles = useStyles();
  const { documentPicker, fileSystem, printer, views } = usePlatform();
  const { shareFile } = useShareActions();
  const query = useReferenceFile(file);
  const removeDownload = useRemoveDownload();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const pdfFile: SharedFile | null =
    query.data && !isUnreadable
      ? { path: query.data, mimeType: 'application/pdf' }
      : null;

  function showFailure(): void {
    showToast(t('file.failed'), { tone: 'error' });
  }

  async function saveCopy(savedFile: SharedFile): Promise<void> {
    if (await documentPicker.saveDocument(savedFile)) {
      showToast(t('file.saved'));
    }
  }

  async function downloadAgain(): Promise<void> {
    await removeDownload(file);
    await query.refetch({ throwOnError: true });
    setIsUnreadable(false);
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerActions={
        pdfFile && (
          <IconButton
            icon="share-social-outline"
            label={t('common:actions.share')}
            onPress={() => shareFile(pdfFile)}
          />
        )
      }
      footer={
        pdfFile && (
          <ButtonRow>
            <Button
              label={t('common:actions.save')}
              icon="download-outline"
              variant="outline"
              onPress={() => saveCopy(pdfFile).catch(showFailure)}
            />
            <Button
              label={t('file.print')}
              icon="print-outline"
              onPress={() => printer.printPdf(pdfFile.path).catch(showFailure)}
            />
          </ButtonRow>
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<PageSkeleton style={styles.skeleton} />}
      >
        {path =>
          isUnreadable ? (
            <EmptyState
              icon="alert-circle-outline"
              accent="red"
              title={t('file.unreadable')}
              action={{
                label: t('file.downloadAgain'),
                onPress: () => downloadAgain().catch(showFailure),
              }}
            />
          ) : (
            <views.PdfView
              uri={fileSystem.getUri(path)}
              onError={() => setIsUnreadable(true)}
              style={styles.pdf}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  skeleton: { padding: SCREEN_GUTTER },
  pdf: { flex: 1, backgroundColor: colors.mutedFill },
}));
