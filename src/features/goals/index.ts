export { GoalsSection } from './components/GoalsSection';
