import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Template } from '../../../api/endpoints/templates';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { PosterCell } from './PosterCell';
import { PosterGrid, type PosterGridProps } from './PosterGrid';
import { PosterPreview } from './PosterPreview';

interface TemplateGridProps extends Omit<
  PosterGridProps<Template>,
  'renderCell'
> {
  /** The default opens the editor. */
  onSelect?: (template: Template) => void;
}

const TemplateCell = memo(function TemplateCellView({
  template,
  width,
  onSelect,
}: Pick<TemplateGridProps, 'onSelect'> & {
  template: Template;
  width: number;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <PosterCell
      title={template.title}
      detail={LANGUAGE_NAMES[template.language]}
      isVideo={template.mediaType === 'video'}
      onPress={() =>
        onSelect
          ? onSelect(template)
          : navigation.navigate('Editor', { template })
      }
    >
      <PosterPreview template={template} width={width} />
    </PosterCell>
  );
});

/** Templates that already show the user's brand. */
export function TemplateGrid({
  onSelect,
  ...gridProps
}: TemplateGridProps): ReactElement {
  return (
    <PosterGrid
      {...gridProps}
      renderCell={(template, width) => (
        <TemplateCell template={template} width={width} onSelect={onSelect} />
      )}
    />
  );
}
