export { SavedCalculations } from './components/SavedCalculations';
export { describeCalcRun, type CalcRunDescription } from './model/calcRun';
