export { SavedCalculations } from './components/SavedCalculations';
export { describeCalcRun, type CalcRunDescription } from './model/calcRun';
export type {
  ChartDescription,
  PlotDescription,
  RingDescription,
} from './model/savedChart';
