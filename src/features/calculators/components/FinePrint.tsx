import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Disclaimer, Notice } from '../../../components/common';
import { spacing } from '../../../theme';
import { useBrand } from '../../brand';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { CalculatorDefinition } from '../model/definition';
import type { DisplayText } from '../model/displayText';
import { listRegulatoryLines } from '../model/finePrint';

interface FinePrintProps {
  definition: CalculatorDefinition;
  assumptions: DisplayText[];
}

export function FinePrint({
  definition,
  assumptions,
}: FinePrintProps): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const formatText = useTextFormatter();
  const brand = useBrand();
  const paragraphs = [assumptions, listRegulatoryLines(definition)].filter(
    texts => texts.length > 0,
  );
  return (
    <View style={styles.finePrint}>
      {definition.isFundMaterial && brand?.arn === '' && (
        <Notice
          message={t('screen.arnMissing')}
          action={{
            label: t('screen.addArn'),
            onPress: () => navigation.navigate('BrandKit'),
          }}
        />
      )}
      {paragraphs.map((texts, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="textSecondary"
          align="center"
        >
          {texts.map(formatText).join(' ')}
        </AppText>
      ))}
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  finePrint: { gap: spacing.sm },
});
