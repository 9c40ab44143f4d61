import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContentOfKind } from '../../../api/endpoints/content';
import { AppText, Button } from '../../../components/common';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

export function GuideSteps({
  details,
}: Pick<ContentOfKind<'guide'>, 'details'>): ReactElement {
  const { steps, websiteUrl } = details;
  const { t } = useTranslation('reference');
  const styles = useStyles();
  const { colors } = useTheme();
  const openLink = useOpenLink(t('linkFailed'));
  return (
    <View>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.numberColumn}>
            <View style={styles.badge}>
              <AppText
                variant="smallStrong"
                color={colors.onPrimary}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </AppText>
            </View>
            {index < steps.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.texts}>
            <AppText variant="subtitle">{step.title}</AppText>
            <AppText variant="reading">{step.text}</AppText>
          </View>
        </View>
      ))}
      {!!websiteUrl && (
        <Button
          label={t('openWebsite')}
          icon="open-outline"
          variant="outline"
          onPress={() => openLink(websiteUrl)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  numberColumn: { alignItems: 'center' },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  texts: { flex: 1, paddingTop: spacing.xxs, paddingBottom: spacing.lg },
}));
