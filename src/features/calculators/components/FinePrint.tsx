import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Disclaimer, Notice } from '../../../components/common';
import { spacing } from '../../../theme';
import { useBrand } from '../../brand';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { CalculatorDefinition } from '../model/definition';
import type { DisplayText } from '../model/displayText';
import { listRegulatoryLines } from '../model/finePrint';

function Paragraph({
  sentences,
}: {
  sentences: DisplayText[];
}): ReactElement | null {
  const formatText = useTextFormatter();
  return sentences.length === 0 ? null : (
    <AppText variant="caption" tone="textSecondary" align="center">
      {sentences.map(formatText).join(' ')}
    </AppText>
  );
}

function Assumptions(): ReactElement {
  const { calculation } = useCalculatorForm();
  return <Paragraph sentences={calculation?.result.assumptions ?? []} />;
}

export function FinePrint({
  definition,
}: {
  definition: CalculatorDefinition;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const brand = useBrand();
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
      <Assumptions />
      <Paragraph sentences={listRegulatoryLines(definition)} />
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  finePrint: { gap: spacing.sm },
});
