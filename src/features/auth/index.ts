export { SignInPrompt } from './components/SignInPrompt';
export { useAccountGate } from './hooks/useAccountGate';
export { formatIdentifier } from './identifier';
