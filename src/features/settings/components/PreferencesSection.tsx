import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceChips, Field, Section } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import { useSettings } from '../../../store/settingsStore';

const THEME_OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const setLanguage = useSettings(settings => settings.setLanguage);
  const themeMode = useSettings(settings => settings.themeMode);
  const setThemeMode = useSettings(settings => settings.setThemeMode);
  const themeOptions = THEME_OPTIONS.map(option => ({
    ...option,
    label: t(`themes.${option.value}`),
  }));
  return (
    <Section title={t('sections.preferences')}>
      <Card>
        <Field label={t('language')}>
          <ChoiceChips
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </Field>
        <Field label={t('theme')}>
          <ChoiceChips
            label={t('theme')}
            options={themeOptions}
            value={themeMode}
            onChange={setThemeMode}
          />
        </Field>
      </Card>
    </Section>
  );
}
