import type { ContentInput } from '../../../src/modules/content/schemas.js';
import { type Language, LANGUAGES } from '../../../src/schemas/common.js';
import { createTranslationKeys } from '../translation.js';

interface ConceptText {
  title: string;
  summary: string;
  explanation: string;
  example: string;
  tip: string;
}

export interface ConceptDefinition extends Record<Language, ConceptText> {
  id: string;
}

const HEADINGS = {
  en: { example: 'Example', tip: 'With the client' },
  hi: { example: 'उदाहरण', tip: 'ग्राहक से बात करते समय' },
  gu: { example: 'ઉદાહરણ', tip: 'ગ્રાહક સાથે વાત કરતી વખતે' },
};

export function buildConceptRows(concept: ConceptDefinition): ContentInput[] {
  return LANGUAGES.map(language => {
    const { title, summary, explanation, example, tip } = concept[language];
    return {
      ...createTranslationKeys(concept.id, language),
      kind: 'concept',
      title,
      summary,
      body: [
        explanation,
        `## ${HEADINGS[language].example}`,
        example,
        `## ${HEADINGS[language].tip}`,
        tip,
      ].join('\n'),
    };
  });
}
