import { DEFINITIONS } from '../../src/features/calculators/definitions';
import { buildCalcRunFields } from '../../src/features/calculators/model/calcRun';
import { buildCalculatorContext } from '../../src/features/calculators/model/context';
import { evaluateCalculator } from '../../src/features/calculators/model/evaluate';
import { buildInitialTexts } from '../../src/features/calculators/model/inputTexts';
import { getToday } from '../../src/utils/dates';
import type { ApiAccount } from '../api/apiAccount';

const DEMO_CALCULATOR_IDS = ['sip', 'childEducation'] as const;

/** Saves two default calculations to the client of the first demo needs analysis. */
export async function seedDemoData(account: ApiAccount): Promise<void> {
  const [analysis] = await account.listRecords('needsAnalysis');
  const context = buildCalculatorContext(getToday());
  const drafts = DEMO_CALCULATOR_IDS.flatMap(calcType => {
    const definition = DEFINITIONS[calcType];
    const fields = definition.getFields(context);
    const { calculation } = evaluateCalculator({
      definition,
      context,
      fields,
      texts: buildInitialTexts(fields),
      language: 'en',
    });
    return calculation && analysis
      ? [
          {
            calcType,
            clientId: analysis.clientId,
            ...buildCalcRunFields(calculation),
          },
        ]
      : [];
  });
  await account.pushRecords('calcRun', drafts);
}
