import { groupDigits } from '../../../utils/money';

export function isKeystroke(previousText: string, typedText: string): boolean {
  return Math.abs(typedText.length - previousText.length) === 1;
}

/**
 * Keeps Indian grouping while the user types or deletes single characters.
 * Pasted text stays as it is, so that an ambiguous `1,5` is reported rather than read as 15.
 */
export function regroupAmountText(
  previousText: string,
  typedText: string,
): string {
  const [, wholePart, fraction = ''] =
    /^([\d,]+)(\.\d*)?$/.exec(typedText) ?? [];
  if (
    wholePart === undefined ||
    (!isKeystroke(previousText, typedText) && wholePart.includes(','))
  ) {
    return typedText;
  }
  return groupDigits(wholePart.replace(/,/g, '')) + fraction;
}

/** The index in `groupedText` that follows the same digit as the keystroke from `previousText` to `typedText`. */
export function findCaretIndex(
  previousText: string,
  typedText: string,
  groupedText: string,
): number {
  let editIndex = 0;
  while (
    editIndex < typedText.length &&
    typedText[editIndex] === previousText[editIndex]
  ) {
    editIndex++;
  }
  const isInsertion = typedText.length > previousText.length;
  const textBeforeCaret = typedText.slice(0, editIndex + Number(isInsertion));
  let caretIndex = 0;
  for (const character of textBeforeCaret.replace(/,/g, '')) {
    caretIndex = groupedText.indexOf(character, caretIndex) + 1;
  }
  return caretIndex;
}
