export { UnfinishedVideoCard } from './components/UnfinishedVideoCard';
