import { getTint, lightColors } from '../../../theme/colors';

/** Android and iOS both ship Devanagari and Gujarati fonts, which the web view falls back to. */
export function createReportStyles(brandColor: string): string {
  const { text, textOnTint, cardBorder, mutedFill, background } = lightColors;
  return `
    @page { size: A4; margin: 12mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body { color: ${text}; font: 13px/1.5 Inter, system-ui, 'Noto Sans Devanagari', 'Noto Sans Gujarati', sans-serif; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; gap: 16px; padding: 14px 20px; border-radius: 14px; background: ${brandColor}; color: ${background}; }
    header strong { display: block; font-size: 20px; }
    header .photo { width: 72px; height: 72px; border: 2px solid ${background}; border-radius: 50%; }
    header .logo { width: 76px; height: 76px; padding: 6px; border-radius: 10px; background: ${background}; object-fit: contain; }
    h1 { margin-top: 14px; font-size: 24px; }
    h2 { margin: 12px 0 6px; color: ${brandColor}; font-size: 16px; page-break-after: avoid; }
    h3 { margin-bottom: 4px; font-size: 14px; }
    table { width: 100%; border-collapse: collapse; }
    th { padding: 7px 8px; background: ${mutedFill}; color: ${textOnTint}; font-size: 11px; text-align: left; }
    td { padding: 6px 8px; border-bottom: 1px solid ${cardBorder}; vertical-align: top; }
    tr, .card, footer { page-break-inside: avoid; }
    svg { display: block; }
    footer { page-break-before: avoid; margin-top: 14px; padding-top: 10px; border-top: 1px solid ${cardBorder}; color: ${textOnTint}; font-size: 12px; }
    .grow { flex: 1; min-width: 0; }
    .note { color: ${textOnTint}; font-size: 11px; }
    .amount { text-align: right; white-space: nowrap; }
    .tiles { display: flex; gap: 10px; margin-top: 12px; }
    .tile { flex: 1; padding: 10px 14px; border-radius: 10px; background: ${getTint(brandColor)}; }
    .tile strong { display: block; color: ${brandColor}; font-size: 19px; }
    .card { margin-bottom: 10px; padding: 12px 16px; border: 1px solid ${cardBorder}; border-radius: 12px; }
    .columns { display: flex; align-items: center; gap: 24px; }
    .chart { flex: none; display: flex; flex-direction: column; gap: 4px; }
    .chart .heading { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; }
    .ring { position: relative; flex: none; display: flex; flex-direction: column; align-self: center; justify-content: center; width: 130px; height: 130px; padding: 22px; line-height: 1.25; text-align: center; }
    .ring svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
    .ring b { font-size: 16px; }
    .axis { border-top: 1px solid ${cardBorder}; display: flex; justify-content: space-between; }
    .axis.slots span { flex: 1; text-align: center; }
    .row { display: flex; justify-content: space-between; gap: 12px; padding: 2px 0; overflow-wrap: break-word; }
    .row b { text-align: right; }
    .row.total { color: ${brandColor}; font-size: 15px; font-weight: 700; }
    .legend { display: inline-block; margin-left: 12px; color: ${textOnTint}; font-size: 11px; }
    .legend i { display: inline-block; width: 8px; height: 8px; margin-right: 4px; border-radius: 50%; }
  `;
}
