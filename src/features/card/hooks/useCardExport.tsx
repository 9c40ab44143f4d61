import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ImageLoadError, useViewExporter } from '../../../components/capture';
import { showToast } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { loadBrand } from '../../brand';
import { useShareActions } from '../../share';
import { getCardSize, VisitingCard } from '../components/VisitingCard';
import { buildVCard, VCARD_MIME_TYPE } from '../vCard';
import type { CardState } from './useCard';

type CardAction = 'shareImage' | 'saveImage' | 'shareContact';

interface CardExport {
  /** Shows its own failure. */
  exportCard(action: CardAction): void;
  pendingAction: CardAction | null;
}

export function useCardExport({
  design,
  content,
  contact,
}: CardState): CardExport {
  const { t } = useTranslation(['card', 'common']);
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const exportView = useViewExporter();
  const { shareFile, saveToGallery } = useShareActions();

  async function writeImage(): Promise<SharedFile> {
    const account = getAccount();
    const brand = {
      ...(await loadBrand(account, fileSystem)),
      color: content.brand.color,
    };
    const path = await createExportPath(fileSystem, account, 'png');
    await exportView({
      ...getCardSize(design, brand),
      path,
      render: scale => (
        <VisitingCard
          design={design}
          content={{ ...content, brand }}
          scale={scale}
        />
      ),
    });
    return { path, mimeType: 'image/png' };
  }

  async function writeContact(): Promise<SharedFile> {
    const path = await createExportPath(fileSystem, getAccount(), 'vcf');
    await fileSystem.writeText(path, buildVCard(contact));
    return { path, mimeType: VCARD_MIME_TYPE };
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: CardAction) =>
      action === 'shareContact' ? writeContact() : writeImage(),
    onSuccess(file, action) {
      const openTarget = action === 'saveImage' ? saveToGallery : shareFile;
      openTarget(file);
    },
    onError: error =>
      showToast(
        t(
          error instanceof ImageLoadError
            ? 'imageFailed'
            : 'common:errors.saveFailed',
        ),
        { tone: 'error' },
      ),
  });
  return { exportCard: mutate, pendingAction: isPending ? variables : null };
}
