import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useViewExporter } from '../../../components/capture';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePlatform } from '../../../platform/context';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { useAccountGate } from '../../auth';
import { loadBrand } from '../../brand';
import { showExportError } from '../../posters';
import type { CalculatorId } from '../catalog';
import type { Calculation } from '../model/evaluate';
import { CalculatorPoster } from '../poster/CalculatorPoster';
import { buildPosterContent, POSTER_WIDTH } from '../poster/posterContent';

interface SharePosterAction {
  isExporting: boolean;
  /** Asks for a brand kit when there is none, exports the poster and opens the Share screen. */
  sharePoster: (calculation: Calculation) => Promise<void>;
}

export function useSharePoster(
  calculatorId: CalculatorId,
  clientId?: string,
): SharePosterAction {
  const language = useLanguage();
  const navigation = useNavigation();
  const { fileSystem } = usePlatform();
  const { requireBrand } = useAccountGate();
  const getAccount = useAccountGetter();
  const exportView = useViewExporter();
  const [isExporting, setIsExporting] = useState(false);

  async function sharePoster(calculation: Calculation): Promise<void> {
    setIsExporting(true);
    try {
      if (!(await requireBrand())) {
        return;
      }
      const account = getAccount();
      const brand = await loadBrand(account, fileSystem);
      const content = buildPosterContent({
        calculatorId,
        calculation,
        language,
        hasArn: brand.arn !== '',
      });
      const path = await createExportPath(fileSystem, account, 'png');
      await exportView({
        width: POSTER_WIDTH,
        height: content.height,
        path,
        render: scale => (
          <CalculatorPoster content={content} brand={brand} scale={scale} />
        ),
      });
      navigation.navigate('Share', { path, mimeType: 'image/png', clientId });
    } catch (error) {
      showExportError(error);
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, sharePoster };
}
