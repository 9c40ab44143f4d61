import type { ContentInput } from '../../../src/modules/content/schemas.js';
import type { Language } from '../../../src/schemas/common.js';
import { createTranslationKeys } from '../translation.js';

export type FormSection = { heading: string } & (
  | { fields: string[] }
  | { checklist: string[] }
  | { columns: string[]; rowLabels: string[] }
  | { columns: string[]; rowCount: number }
  | { isRuledToPageEnd: true }
);

/** An original worksheet that fits one A4 page. */
export interface PrintableForm {
  itemId: string;
  language: Language;
  title: string;
  summary: string;
  sections: FormSection[];
  note: string;
}

export function getFormPath(form: PrintableForm): string {
  return `forms/${form.itemId}-${form.language}.pdf`;
}

export function buildFormRow(form: PrintableForm): ContentInput {
  return {
    ...createTranslationKeys(form.itemId, form.language),
    kind: 'form',
    title: form.title,
    summary: form.summary,
    body: [
      ...form.sections.map(section => `- ${section.heading}`),
      form.note,
    ].join('\n'),
    filePath: getFormPath(form),
  };
}
