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

function listSectionLabels(section: FormSection): string[] {
  if ('checklist' in section) {
    return section.checklist;
  }
  if ('rowLabels' in section) {
    return section.rowLabels;
  }
  if ('columns' in section) {
    return section.columns;
  }
  return 'fields' in section ? section.fields : [];
}

/** Lists what a section asks for, so that the form can be read and searched without its PDF. */
function describeSection(section: FormSection): string[] {
  const bullets = listSectionLabels(section).map(label => `- ${label}`);
  return bullets.length > 0 ? [`## ${section.heading}`, ...bullets] : [];
}

export function buildFormRow(form: PrintableForm): ContentInput {
  return {
    ...createTranslationKeys(form.itemId, form.language),
    kind: 'form',
    title: form.title,
    summary: form.summary,
    body: [form.note, ...form.sections.flatMap(describeSection)].join('\n'),
    filePath: getFormPath(form),
  };
}
