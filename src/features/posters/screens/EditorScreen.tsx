import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { FilterChips, IconButton, Screen } from '../../../components/common';
import { useLeaveGuard } from '../../../components/form';
import { createId } from '../../../database/records';
import { useProfile } from '../../../hooks/api/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/context';
import { SCREEN_GUTTER, spacing, useTheme } from '../../../theme';
import { BrandPrompt, useBrand } from '../../brand';
import { EditorActions } from '../components/editor/EditorActions';
import { EditorNotices } from '../components/editor/EditorNotices';
import { EditorPreview } from '../components/editor/EditorPreview';
import { StyleControls } from '../components/editor/StyleControls';
import { isTextTooLong, TextControls } from '../components/editor/TextControls';
import { TranslationChips } from '../components/editor/TranslationChips';
import { useFavourites } from '../hooks/useFavourites';
import { usePosterStyle } from '../hooks/usePosterStyle';
import { getCanvas, type PosterBase } from '../posterBase';
import { pickSettings, type PosterSettings } from '../posterSettings';

const LAYOUTS = ['footer', 'corner'] as const;

function FavouriteButton({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation('posters');
  const { rose } = useTheme().colors.accents;
  const { isFavourite, toggleFavourite } = useFavourites();
  return isFavourite(template) ? (
    <IconButton
      icon="heart"
      color={rose}
      label={t('favourites.remove')}
      onPress={() => toggleFavourite(template)}
    />
  ) : (
    <IconButton
      icon="heart-outline"
      label={t('favourites.add')}
      onPress={() => toggleFavourite(template)}
    />
  );
}

export default function EditorScreen({
  route,
  navigation,
}: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const { creation, heading = null, ...initialBase } = route.params;
  const { InputScrollView } = usePlatform().views;
  const brand = useBrand();
  const isBrandLoading = useProfile().isPending;
  const [rememberedStyle, rememberStyle] = usePosterStyle();
  const [id] = useState(() => creation?.id ?? createId());
  const [base, setBase] = useState<PosterBase>(initialBase);
  const [settings, setSettings] = useState(() =>
    pickSettings(creation ?? { ...rememberedStyle, heading, message: null }),
  );
  const [savedSettings, setSavedSettings] = useState(settings);
  useLeaveGuard(
    (settings.heading ?? '') !== (savedSettings.heading ?? '') ||
      (settings.message ?? '') !== (savedSettings.message ?? ''),
  );

  const { template } = base;
  const { category, language, photoZone } = getCanvas(base);
  const hasStrip = photoZone === null;
  const isPoster = hasStrip && category !== 'cover';
  const changeSettings = (change: Partial<PosterSettings>): void =>
    setSettings(current => ({ ...current, ...change }));

  function markSaved(): void {
    setSavedSettings(settings);
    rememberStyle(settings);
  }

  return (
    <Screen
      title={t('editor.title')}
      isScrollable={false}
      headerActions={
        template && (
          <>
            {template.mediaType === 'image' && isPoster && (
              <IconButton
                icon="paper-plane-outline"
                label={t('common:destinations.sendToMany')}
                onPress={() => navigation.navigate('SendToMany', { template })}
              />
            )}
            <FavouriteButton template={template} />
          </>
        )
      }
      footer={
        brand && (
          <EditorActions
            draft={{ id, base, settings }}
            isDisabled={
              isTextTooLong(settings, 'heading') ||
              isTextTooLong(settings, 'message')
            }
            onSaved={markSaved}
          />
        )
      }
    >
      <EditorPreview base={base} settings={pickSettings(settings)} />
      <InputScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
      >
        {!brand && !isBrandLoading && <BrandPrompt isCompact />}
        {brand && (
          <>
            {isPoster && (
              <View style={styles.layouts}>
                <FilterChips
                  label={t('editor.layout')}
                  options={LAYOUTS.map(value => ({
                    value,
                    label: t(`layouts.${value}`),
                  }))}
                  value={settings.layout}
                  onChange={layout => changeSettings({ layout })}
                />
              </View>
            )}
            {template && <EditorNotices template={template} brand={brand} />}
            <TextControls
              text={settings}
              language={language}
              hasMessageField={hasStrip}
              onChange={changeSettings}
            />
            <StyleControls
              brand={brand}
              posterStyle={settings}
              hasStrip={hasStrip}
              onChange={changeSettings}
            />
            {template && (
              <TranslationChips
                template={template}
                onChange={translation => setBase({ template: translation })}
              />
            )}
          </>
        )}
      </InputScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, minHeight: 160 },
  controlsContent: { padding: SCREEN_GUTTER, gap: spacing.lg },
  layouts: { marginVertical: -spacing.sm },
});
