import { useEffect, useState } from 'react';
import type { TextFieldProps } from '../../../components/common';
import { parseAmount } from '../../../utils/money';
import {
  findCaretIndex,
  isKeystroke,
  regroupAmountText,
} from '../model/amountText';
import { formatInputNumber } from '../model/inputTexts';

type GroupingProps = Pick<
  TextFieldProps,
  'selection' | 'onChangeText' | 'onBlur'
>;

/** Props of a text box that groups an amount as it is typed, and writes `1.5 cr` in digits when it is left. */
export function useAmountGrouping(
  text: string,
  onChangeText: (text: string) => void,
): GroupingProps {
  // Replacing the text can move the caret to its end. It is controlled for that one render only.
  const [selection, setSelection] = useState<GroupingProps['selection']>();
  useEffect(() => setSelection(undefined), [selection]);
  return {
    selection,
    onChangeText(typedText) {
      const groupedText = regroupAmountText(text, typedText);
      const caretIndex = findCaretIndex(text, typedText, groupedText);
      if (
        isKeystroke(text, typedText) &&
        groupedText !== typedText &&
        caretIndex < groupedText.length
      ) {
        setSelection({ start: caretIndex, end: caretIndex });
      }
      onChangeText(groupedText);
    },
    onBlur() {
      const amount = parseAmount(text);
      if (amount !== null) {
        onChangeText(formatInputNumber(amount));
      }
    },
  };
}
