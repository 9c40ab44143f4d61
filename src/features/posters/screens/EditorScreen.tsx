import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChips, Screen } from '../../../components/common';
import { createId } from '../../../database/records';
import { useProfile } from '../../../hooks/api/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/context';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { BrandPrompt, useBrand } from '../../brand';
import { EditorActions } from '../components/editor/EditorActions';
import { EditorHeaderActions } from '../components/editor/EditorHeaderActions';
import { EditorNotices } from '../components/editor/EditorNotices';
import { EditorPreview } from '../components/editor/EditorPreview';
import { StyleControls } from '../components/editor/StyleControls';
import { TextControls } from '../components/editor/TextControls';
import { TranslationChips } from '../components/editor/TranslationChips';
import { usePosterStyle } from '../hooks/usePosterStyle';
import { PosterTextProvider } from '../hooks/usePosterText';
import { getCanvas, isPoster, type PosterBase } from '../posterBase';
import { pickStyle, type PosterStyle } from '../posterSettings';

const LAYOUTS = ['footer', 'corner'] as const;

export default function EditorScreen({
  route,
}: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation('posters');
  const { creation, heading = null, ...initialBase } = route.params;
  const { InputScrollView } = usePlatform().views;
  const brand = useBrand();
  const isBrandLoading = useProfile().isPending;
  const [rememberedStyle, rememberStyle] = usePosterStyle();
  const [creationId] = useState(() => creation?.id ?? createId());
  const [base, setBase] = useState<PosterBase>(initialBase);
  const [posterStyle, setPosterStyle] = useState(() =>
    pickStyle(creation ?? rememberedStyle),
  );

  const { template } = base;
  const canvas = getCanvas(base);
  const hasStrip = canvas.photoZone === null;
  const initialText = creation
    ? { heading: creation.heading, message: creation.message }
    : { heading, message: null };
  const changeStyle = (change: Partial<PosterStyle>): void =>
    setPosterStyle(current => ({ ...current, ...change }));

  return (
    <PosterTextProvider initialText={initialText}>
      <Screen
        title={t('editor.title')}
        isScrollable={false}
        headerActions={template && <EditorHeaderActions template={template} />}
        footer={
          brand && (
            <EditorActions
              creationId={creationId}
              base={base}
              posterStyle={posterStyle}
              onSaved={() => rememberStyle(posterStyle)}
            />
          )
        }
      >
        <EditorPreview base={base} posterStyle={posterStyle} />
        <InputScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.controls}
          contentContainerStyle={styles.controlsContent}
        >
          {!brand && !isBrandLoading && <BrandPrompt isCompact />}
          {brand && (
            <>
              {isPoster(canvas) && (
                <View style={styles.layouts}>
                  <FilterChips
                    label={t('editor.layout')}
                    options={LAYOUTS.map(value => ({
                      value,
                      label: t(`layouts.${value}`),
                    }))}
                    value={posterStyle.layout}
                    onChange={layout => changeStyle({ layout })}
                  />
                </View>
              )}
              {template && <EditorNotices template={template} brand={brand} />}
              <TextControls
                language={template?.language}
                hasRecipient={isPoster(canvas)}
                hasMessageField={hasStrip}
              />
              <StyleControls
                brand={brand}
                posterStyle={posterStyle}
                hasStrip={hasStrip}
                onChange={changeStyle}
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
    </PosterTextProvider>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, minHeight: 160 },
  controlsContent: { padding: SCREEN_GUTTER, gap: spacing.lg },
  layouts: { marginVertical: -spacing.sm },
});
