import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../../hooks/usePreference';
import { FUND_DISTRIBUTOR_TAGLINE, type Brand } from '../../brand';
import { formatWebsiteAddress, usePublishedWebsiteUrl } from '../../website';
import type { CardContent } from '../cardContent';
import { CARD_DESIGNS, type CardDesign } from '../components/designs';
import { buildQrVCard, type VCardContact } from '../vCard';

export interface CardState {
  design: CardDesign;
  content: CardContent & { qrValue: string };
  contact: VCardContact;
  selectDesign(design: CardDesign): void;
  selectColor(color: string): void;
}

/** The brand kit and the published website in the remembered design and color. */
export function useCard(brand: Brand): CardState {
  const { t } = useTranslation('posters');
  const websiteUrl = usePublishedWebsiteUrl() ?? '';
  const [designId, setDesignId] = usePreference<string | null>(
    'cardDesign',
    null,
  );
  const [color, setColor] = usePreference<string | null>('cardColor', null);
  const contact = useMemo(() => {
    const noteLines = [
      brand.arn && `${FUND_DISTRIBUTOR_TAGLINE} ${brand.arn}`,
      brand.agentCode && t('agentCode', { code: brand.agentCode }),
    ];
    return { ...brand, websiteUrl, note: noteLines.filter(Boolean).join('\n') };
  }, [brand, t, websiteUrl]);
  const qrValue = useMemo(() => buildQrVCard(contact), [contact]);

  return {
    design: CARD_DESIGNS.find(({ id }) => id === designId) ?? CARD_DESIGNS[0],
    content: {
      brand: { ...brand, color: color ?? brand.color },
      websiteAddress: websiteUrl && formatWebsiteAddress(websiteUrl),
      qrValue,
    },
    contact,
    selectDesign: ({ id }) => setDesignId(id),
    // Choosing the brand's own color lets the card follow the brand kit again.
    selectColor: newColor =>
      setColor(newColor === brand.color ? null : newColor),
  };
}
