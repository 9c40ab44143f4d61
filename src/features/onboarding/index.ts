export { LanguageScreen } from './screens/LanguageScreen';
