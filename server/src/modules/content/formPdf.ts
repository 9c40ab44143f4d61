import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

import { FONT_FACES } from '../../../content/artwork/pipeline/fonts.js';
import type {
  FormSection,
  PrintableForm,
} from '../../../content/reference/forms/definition.js';

type Document = PDFKit.PDFDocument;

/** Lengths are in points. */
const MARGIN = 42;
const CONTENT_WIDTH = 595 - 2 * MARGIN;
const FOOTER_TOP = 800;
const NOTE_TOP = 762;
const NOTE_HEIGHT = 30;
const HEADING_HEIGHT = 30;
const FIELD_HEIGHT = 36;
const FIELD_GAP = 18;
const ROW_HEIGHT = 22;
const FIRST_COLUMN_WEIGHT = 1.6;

const COLORS = {
  primary: '#047857',
  tint: '#ECFDF5',
  text: '#1E293B',
  secondary: '#475569',
  rule: '#94A3B8',
};

const FOOTERS = {
  en: 'A Pehchaan worksheet, not an insurer’s form. Illustrative only; verify with official sources.',
  hi: 'पहचान ऐप की वर्कशीट, बीमा कंपनी का फ़ॉर्म नहीं। केवल जानकारी के लिए; आधिकारिक स्रोत से पुष्टि करें।',
  gu: 'પહેચાન ઍપની વર્કશીટ, વીમા કંપનીનું ફોર્મ નથી. ફક્ત જાણકારી માટે; સત્તાવાર સ્રોતથી ખાતરી કરો.',
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 21, color: COLORS.text },
  heading: { font: 'bold', size: 11, color: COLORS.primary },
  body: { font: 'regular', size: 10, color: COLORS.text },
  label: { font: 'regular', size: 8.5, color: COLORS.secondary },
};

/** Draws one line on `baseline`, which keeps the three scripts aligned despite their metrics. */
function drawText(
  document: Document,
  text: string,
  styleName: keyof typeof TEXT_STYLES,
  left: number,
  baseline: number,
): void {
  const { font, size, color } = TEXT_STYLES[styleName];
  document.font(font).fontSize(size).fillColor(color);
  if (left + document.widthOfString(text) > MARGIN + CONTENT_WIDTH) {
    throw new Error(`Form text "${text}" is wider than the page`);
  }
  document.text(text, left, baseline, {
    baseline: 'alphabetic',
    lineBreak: false,
  });
}

function drawRule(
  document: Document,
  left: number,
  top: number,
  width: number,
): void {
  document
    .moveTo(left, top)
    .lineTo(left + width, top)
    .stroke();
}

/** Each section function draws from `top` and returns the bottom of what it drew. */
function drawFields(document: Document, labels: string[], top: number): number {
  const width = (CONTENT_WIDTH - FIELD_GAP) / 2;
  labels.forEach((label, index) => {
    const left = MARGIN + (index % 2) * (width + FIELD_GAP);
    const fieldTop = top + Math.floor(index / 2) * FIELD_HEIGHT;
    drawText(document, label, 'label', left, fieldTop + 10);
    drawRule(document, left, fieldTop + FIELD_HEIGHT - 3, width);
  });
  return top + Math.ceil(labels.length / 2) * FIELD_HEIGHT;
}

function drawChecklist(
  document: Document,
  items: string[],
  top: number,
): number {
  items.forEach((item, index) => {
    const rowTop = top + index * ROW_HEIGHT;
    document.roundedRect(MARGIN, rowTop + 4, 11, 11, 2).stroke();
    drawText(document, item, 'body', MARGIN + 20, rowTop + 13);
  });
  return top + items.length * ROW_HEIGHT;
}

function drawTable(
  document: Document,
  columns: string[],
  rowLabels: string[],
  top: number,
): number {
  const height = (rowLabels.length + 1) * ROW_HEIGHT;
  const unitWidth = CONTENT_WIDTH / (columns.length - 1 + FIRST_COLUMN_WEIGHT);
  document.rect(MARGIN, top, CONTENT_WIDTH, ROW_HEIGHT).fill(COLORS.tint);
  let left = MARGIN;
  columns.forEach((column, index) => {
    const width = unitWidth * (index === 0 ? FIRST_COLUMN_WEIGHT : 1);
    document.rect(left, top, width, height).stroke();
    drawText(document, column, 'label', left + 6, top + 14);
    left += width;
  });
  rowLabels.forEach((label, index) => {
    const rowTop = top + (index + 1) * ROW_HEIGHT;
    drawRule(document, MARGIN, rowTop, CONTENT_WIDTH);
    drawText(document, label, 'body', MARGIN + 6, rowTop + 15);
  });
  return top + height;
}

function drawLines(document: Document, top: number): number {
  const lineCount = Math.floor((NOTE_TOP - top) / ROW_HEIGHT - 0.5);
  for (let lineNumber = 1; lineNumber <= lineCount; lineNumber++) {
    drawRule(document, MARGIN, top + lineNumber * ROW_HEIGHT, CONTENT_WIDTH);
  }
  return top + lineCount * ROW_HEIGHT;
}

function drawSection(
  document: Document,
  section: FormSection,
  top: number,
): number {
  const bodyTop = top + HEADING_HEIGHT;
  drawText(document, section.heading, 'heading', MARGIN, bodyTop - 8);
  if ('fields' in section) {
    return drawFields(document, section.fields, bodyTop);
  }
  if ('checklist' in section) {
    return drawChecklist(document, section.checklist, bodyTop);
  }
  if ('isRuledToPageEnd' in section) {
    return drawLines(document, bodyTop);
  }
  const rowLabels =
    'rowLabels' in section
      ? section.rowLabels
      : Array<string>(section.rowCount).fill('');
  return drawTable(document, section.columns, rowLabels, bodyTop);
}

/** Renders one A4 page. Throws if the form does not fit. */
export async function renderFormPdf(form: PrintableForm): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: form.language,
    info: { Title: form.title, Creator: 'Pehchaan' },
  });
  document.registerFont('regular', FONT_FACES.sans[form.language].path);
  document.registerFont('bold', FONT_FACES.sansBold[form.language].path);
  document.lineWidth(0.6).strokeColor(COLORS.rule);

  drawText(document, form.title, 'title', MARGIN, 60);
  drawText(document, form.summary, 'body', MARGIN, 80);
  document.rect(MARGIN, 91, CONTENT_WIDTH, 2).fill(COLORS.primary);

  let top = 95;
  for (const section of form.sections) {
    top = drawSection(document, section, top);
  }
  if (top > NOTE_TOP) {
    throw new Error(
      `Form "${form.itemId}" ends at ${top} pt; expected at most ${NOTE_TOP} pt`,
    );
  }

  document
    .roundedRect(MARGIN, NOTE_TOP, CONTENT_WIDTH, NOTE_HEIGHT, 6)
    .fill(COLORS.tint);
  drawText(document, form.note, 'label', MARGIN + 10, NOTE_TOP + 18);
  drawText(document, FOOTERS[form.language], 'label', MARGIN, FOOTER_TOP + 10);
  document.end();
  return buffer(document);
}

/** Everything that affects the output of `renderFormPdf`: the form and this module's source. */
export async function readFormRenderSource(
  form: PrintableForm,
): Promise<string> {
  return (
    JSON.stringify(form) + (await readFile(new URL(import.meta.url), 'utf8'))
  );
}
