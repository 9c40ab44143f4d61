import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { Language } from '../../../i18n/languages';
import { usePlatform } from '../../../platform/context';
import type { FilePath, FileSystem } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { FUND_DISTRIBUTOR_TAGLINE, loadBrand } from '../../brand';
import { describeCalcRun } from '../../calculators';
import { renderReportHtml } from '../report/reportHtml';
import type { MemberRecords } from '../report/reportRecords';

const PNG_FIRST_BYTE = 0x89;

async function readDataUri(
  fileSystem: FileSystem,
  imageUri: string | null,
): Promise<string | null> {
  if (!imageUri) {
    return null;
  }
  const bytes = await fileSystem.readBytes(imageUri);
  return `data:image/${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg'};base64,${fromByteArray(bytes)}`;
}

interface ReportRequest {
  language: Language;
  members: MemberRecords[];
}

/** Writes the report to a temporary PDF, and again whenever `request` changes. It needs no network. */
export function useReportPdf(request: ReportRequest): UseQueryResult<FilePath> {
  const { fileSystem, printer } = usePlatform();
  const getAccount = useAccountGetter();
  return useQuery({
    queryKey: ['reportPdf', request],
    async queryFn() {
      const account = getAccount();
      const brand = await loadBrand(account, fileSystem);
      const reportHtml = renderReportHtml({
        ...request,
        brand: {
          ...brand,
          photoUri: await readDataUri(fileSystem, brand.photoUri),
          logoUri: await readDataUri(fileSystem, brand.logoUri),
        },
        fundIdentity:
          brand.arn && joinDetails([brand.arn, FUND_DISTRIBUTOR_TAGLINE]),
        date: getToday(),
        describeCalcRun,
      });
      const path = await createExportPath(fileSystem, account, 'pdf');
      await printer.createPdf(reportHtml, path);
      return path;
    },
    staleTime: Infinity,
    // Later exports remove the file, so its path must not outlive the screen.
    gcTime: 0,
  });
}
