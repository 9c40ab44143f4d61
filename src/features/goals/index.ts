export { GoalsSection } from './components/GoalsSection';
export { describeGoalGrowth } from './goalGrowth';
