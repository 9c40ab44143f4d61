export { LanguageScreen } from './screens/LanguageScreen';
export { Guide } from './components/Guide';
