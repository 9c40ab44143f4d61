import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../../api/endpoints/templates';
import { Chip, ChipWrap, Field } from '../../../../components/common';
import { useTemplateList } from '../../../../hooks/api/useTemplates';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../../i18n/languages';

interface TranslationChipsProps {
  template: Template;
  onChange: (template: Template) => void;
}

/** Switches to the same design in another language. Absent while no translation is known. */
export function TranslationChips({
  template,
  onChange,
}: TranslationChipsProps): ReactElement | null {
  const { t } = useTranslation('posters');
  const designTemplates =
    useTemplateList({ designId: template.designId }).data ?? [];
  const translations = LANGUAGES.flatMap(
    language =>
      designTemplates.find(candidate => candidate.language === language) ?? [],
  );
  if (translations.length < 2) {
    return null;
  }
  return (
    <Field label={t('language')}>
      <ChipWrap>
        {translations.map(translation => (
          <Chip
            key={translation.id}
            variant="choice"
            label={LANGUAGE_NAMES[translation.language]}
            isSelected={translation.id === template.id}
            onPress={() => onChange(translation)}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}
