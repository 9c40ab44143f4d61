import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../../utils/text';
import { FUND_DISTRIBUTOR_TAGLINE, type Brand } from '../../../brand';
import { CanvasText } from './canvas';

interface CredentialsProps {
  brand: Brand;
  width: number;
  color: string;
  align?: 'left' | 'center';
}

/** The prescribed tagline with the ARN, and the agent code. At most 116 pixels high. */
export function Credentials({
  brand: { arn, agentCode },
  ...appearance
}: CredentialsProps): ReactElement | null {
  const { t } = useTranslation('posters');
  const textProps = {
    ...appearance,
    maxHeight: 58,
    maxFontSize: 40,
    maxLineCount: 1,
    weight: 500,
  } as const;
  return arn || agentCode ? (
    <View>
      <CanvasText {...textProps} text={arn && FUND_DISTRIBUTOR_TAGLINE} />
      <CanvasText
        {...textProps}
        text={joinDetails([
          arn,
          agentCode && t('agentCode', { code: agentCode }),
        ])}
      />
    </View>
  ) : null;
}
