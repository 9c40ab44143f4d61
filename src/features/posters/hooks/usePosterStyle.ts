import { useCallback, useMemo } from 'react';
import { usePreference } from '../../../hooks/usePreference';
import { DEFAULT_HIDDEN_FIELDS, useBrand } from '../../brand';
import { pickStyle, type PosterStyle } from '../posterSettings';

interface StoredStyle extends PosterStyle {
  /** The brand kit's color when the style was chosen. A later change to the kit overrides `brandColor`. */
  kitColor?: string;
}

const DEFAULT_STYLE: StoredStyle = {
  layout: 'footer',
  style: 'classic',
  brandColor: null,
  hiddenFields: DEFAULT_HIDDEN_FIELDS,
};

/** The style of the last poster that was saved or shared. */
export function usePosterStyle(): [
  PosterStyle,
  (posterStyle: PosterStyle) => void,
] {
  const [storedStyle, storeStyle] = usePreference('posterStyle', DEFAULT_STYLE);
  const kitColor = useBrand()?.color;
  const posterStyle = useMemo(() => {
    const { kitColor: storedKitColor, ...style } = storedStyle;
    return storedKitColor === kitColor ? style : { ...style, brandColor: null };
  }, [storedStyle, kitColor]);
  const rememberStyle = useCallback(
    (style: PosterStyle) => storeStyle({ ...pickStyle(style), kitColor }),
    [storeStyle, kitColor],
  );
  return [posterStyle, rememberStyle];
}
