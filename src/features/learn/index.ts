export { LearnMonitor } from './components/LearnMonitor';
