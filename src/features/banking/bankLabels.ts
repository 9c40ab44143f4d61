import type { Bank } from '../../api/endpoints/banks';
import { getInitials, preventLineBreaks } from '../../utils/text';

const ABBREVIATION_PATTERN = /^[A-Z]{3,5}$/;

/** The name that customers use, such as `SBI` or `HDFC`; otherwise the first letter. */
export function getBankMonogram({
  name,
  aliases,
}: Pick<Bank, 'name' | 'aliases'>): string {
  const [firstWord = ''] = name.split(' ');
  return (
    [firstWord, ...aliases].find(text => ABBREVIATION_PATTERN.test(text)) ??
    getInitials(firstWord)
  );
}

/** Groups a toll-free or mobile number, and leaves a short code unchanged. */
export function formatDialNumber(number: string): string {
  return preventLineBreaks(
    number
      .replace(/^(1800)(\d{3})(\d{4})$/, '$1 $2 $3')
      .replace(/^(0?\d{5})(\d{5})$/, '$1 $2'),
  );
}
