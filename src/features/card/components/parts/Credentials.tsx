import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../utils/text';
import type { Brand } from '../../../brand';
import { CanvasText } from './canvas';

interface CredentialsProps {
  brand: Brand;
  width: number;
  color: string;
  align?: 'left' | 'center';
}

/** The ARN and the agent code, on one line. Absent without either. */
export function Credentials({
  brand: { arn, agentCode },
  ...appearance
}: CredentialsProps): ReactElement {
  const { t } = useTranslation('posters');
  return (
    <CanvasText
      {...appearance}
      text={joinDetails([
        arn,
        agentCode && t('agentCode', { code: agentCode }),
      ])}
      maxHeight={64}
      maxFontSize={44}
      maxLineCount={1}
      weight={500}
    />
  );
}
