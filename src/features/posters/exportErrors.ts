import { DownloadError } from '../../api/errors';
import { ImageLoadError } from '../../components/capture';
import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import type { Brand } from '../brand';
import type { PosterCanvas } from './posterBase';

/** Mutual fund material was about to be exported without the distributor's ARN. */
export class MissingArnError extends Error {}

export function assertArnForFundMaterial(
  { regulatoryCategory }: PosterCanvas,
  brand: Brand,
): void {
  if (regulatoryCategory === 'fund' && !brand.arn) {
    throw new MissingArnError(
      'Material with regulatoryCategory "fund" needs brand.arn',
    );
  }
}

function getExportErrorKey(
  error: unknown,
): 'missingArn' | 'download' | 'image' | 'unknown' {
  if (error instanceof MissingArnError) {
    return 'missingArn';
  }
  if (error instanceof DownloadError) {
    return 'download';
  }
  return error instanceof ImageLoadError ? 'image' : 'unknown';
}

export function showExportError(error: unknown): void {
  showToast(
    i18n.t(`exportErrors.${getExportErrorKey(error)}`, { ns: 'posters' }),
    { tone: 'error' },
  );
}
