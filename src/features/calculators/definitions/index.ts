import type { CalculatorId } from '../catalog';
import type { CalculatorDefinition } from '../model/definition';
import { emi, fixedDeposit, inflation, recurringDeposit } from './banking';
import {
  childEducation,
  childMarriage,
  retirement,
  shortTermGoal,
} from './goals';
import { incomeTax } from './incomeTax';
import { combined, lumpSum, sip, stp } from './investments';
import { navViewer } from './navViewer';
import { pastSip, pastStp, pastSwp } from './pastPerformance';
import { age, bmi, ruleOf72 } from './personal';
import { allInOne, delayCost, sipMeter } from './planning';
import { financialFitness, financialRisk, humanLifeValue } from './protection';
import { girlChildScheme, monthlyIncomeScheme, ppf } from './schemes';
import { investmentWithdrawal, swp } from './withdrawals';

export const DEFINITIONS: Record<CalculatorId, CalculatorDefinition> = {
  childEducation,
  childMarriage,
  retirement,
  shortTermGoal,
  humanLifeValue,
  financialRisk,
  financialFitness,
  ruleOf72,
  age,
  bmi,
  emi,
  sip,
  fixedDeposit,
  recurringDeposit,
  monthlyIncomeScheme,
  girlChildScheme,
  ppf,
  investmentWithdrawal,
  inflation,
  swp,
  stp,
  pastSip,
  pastSwp,
  pastStp,
  navViewer,
  combined,
  delayCost,
  sipMeter,
  lumpSum,
  incomeTax,
  allInOne,
};
