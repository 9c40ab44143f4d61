export {
  AccountRequiredError,
  useAccount,
  useAccountActions,
  useAccountGetter,
} from './accountContext';
export { getCreationDirectory } from './accountPaths';
export { AccountProvider } from './AccountProvider';
export { getAccountQueryKey } from './accountQueries';
export type { Account } from './openAccount';
export { hasUnsyncedData, type UnsyncedSummary } from './unsyncedSummary';
