import type { CalculatorDefinition } from './definition';
import type { TextKey } from './displayText';

/** The sentences that SEBI and AMFI prescribe. Their English wording must not change. */
export function listRegulatoryLines({
  isFundMaterial,
}: CalculatorDefinition): TextKey[] {
  return isFundMaterial
    ? ['regulatory.pastPerformance', 'regulatory.marketRisk']
    : [];
}
