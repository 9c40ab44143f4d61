import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { ProfileStore } from '../../database/profileStore';
import type { RecordStore } from '../../database/recordStore';
import type { FileSystem } from '../../platform/fileSystem';
import type { SqlDatabase } from '../../platform/storage';

/** One account's storage and credentials. Nothing in sync reads the current session. */
export interface SyncContext {
  database: SqlDatabase;
  recordStore: RecordStore;
  profileStore: ProfileStore;
  fileSystem: FileSystem;
  apiClient: AxiosInstance;
  /** Carries the account's token. */
  requestConfig: AxiosRequestConfig;
  /** Aborted when the account closes. */
  signal: AbortSignal;
}
