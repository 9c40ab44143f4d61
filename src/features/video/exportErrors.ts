import { isAxiosError } from 'axios';
import {
  DownloadError,
  getErrorMessage,
  getProblemCode,
} from '../../api/errors';
import { ImageLoadError } from '../../components/capture';
import { i18n } from '../../i18n';
import { MissingArnError } from '../posters';
import { RenderFailedError } from './videoExporter';

interface ExportFailure {
  message: string;
  canRetry: boolean;
}

/** Says what stopped the export, in the current language. */
export function describeExportError(error: unknown): ExportFailure {
  const t = i18n.getFixedT(null, ['video', 'posters', 'common']);
  if (error instanceof MissingArnError) {
    return { message: t('posters:exportErrors.missingArn'), canRetry: false };
  }
  switch (getProblemCode(error)) {
    case 'not_found':
      return { message: t('posters:creations.withdrawn'), canRetry: false };
    case 'wrong_image_size':
      return { message: t('errors.changed'), canRetry: false };
    case 'rate_limited':
      return { message: t('errors.dailyLimit'), canRetry: false };
    case 'too_many_videos':
      return { message: t('errors.busy'), canRetry: true };
  }
  if (error instanceof RenderFailedError) {
    return { message: t('errors.render'), canRetry: true };
  }
  if (error instanceof DownloadError) {
    return { message: t('errors.download'), canRetry: true };
  }
  if (error instanceof ImageLoadError) {
    return { message: t('posters:exportErrors.image'), canRetry: true };
  }
  return {
    message: isAxiosError(error)
      ? getErrorMessage(error)
      : t('common:errors.saveFailed'),
    canRetry: true,
  };
}
