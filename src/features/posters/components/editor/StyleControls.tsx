import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckboxChips,
  ChoiceChips,
  Field,
} from '../../../../components/common';
import { toggleItem } from '../../../../utils/toggleItem';
import {
  BRAND_FIELDS,
  BrandColorPicker,
  STRIP_STYLES,
  type Brand,
  type BrandField,
} from '../../../brand';
import type { PosterStyle } from '../../posterSettings';

interface StyleControlsProps {
  brand: Brand;
  posterStyle: PosterStyle;
  /** False for a profile image, which has no brand strip. */
  hasStrip: boolean;
  onChange: (change: Partial<PosterStyle>) => void;
}

export function StyleControls({
  brand,
  posterStyle,
  hasStrip,
  onChange,
}: StyleControlsProps): ReactElement {
  const { t } = useTranslation('posters');
  const { hiddenFields, style, brandColor } = posterStyle;
  const isAvailable: Record<BrandField, boolean> = {
    photo: true,
    name: true,
    designation: Boolean(brand.designation || brand.city),
    phone: true,
    email: hasStrip && brand.email !== '',
    logo: brand.logoUri !== null,
  };
  return (
    <>
      <Field label={t('editor.showOnPoster')}>
        <CheckboxChips
          options={BRAND_FIELDS.filter(field => isAvailable[field]).map(
            value => ({ value, label: t(`fields.${value}`) }),
          )}
          values={BRAND_FIELDS.filter(field => !hiddenFields.includes(field))}
          onToggle={field =>
            onChange({ hiddenFields: toggleItem(hiddenFields, field) })
          }
        />
      </Field>
      {hasStrip && (
        <>
          <Field label={t('editor.style')}>
            <ChoiceChips
              label={t('editor.style')}
              options={STRIP_STYLES.map(value => ({
                value,
                label: t(`styles.${value}`),
              }))}
              value={style}
              onChange={value => onChange({ style: value })}
            />
          </Field>
          <BrandColorPicker
            color={brandColor ?? brand.color}
            onChange={color =>
              onChange({ brandColor: color === brand.color ? null : color })
            }
          />
        </>
      )}
    </>
  );
}
