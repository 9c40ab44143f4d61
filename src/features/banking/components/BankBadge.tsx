import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bank } from '../../../api/endpoints/banks';
import { AppText } from '../../../components/common';
import { getTint, radii, useTheme, type AccentName } from '../../../theme';
import { getBankMonogram } from '../bankLabels';

const ACCENTS: AccentName[] = [
  'blue',
  'orange',
  'emerald',
  'violet',
  'cyan',
  'rose',
];

export function BankBadge({ bank }: { bank: Bank }): ReactElement {
  const { accents } = useTheme().colors;
  const color = accents[ACCENTS[bank.name.length % ACCENTS.length] ?? 'blue'];
  const monogram = getBankMonogram(bank);
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: getTint(color) }]}
    >
      <AppText
        variant={monogram.length > 1 ? 'label' : 'subtitle'}
        weight={700}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {monogram}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
