import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { Entity, RecordDraft, RecordOf } from '../../src/database/records';
import { normalizePhoneNumber } from '../../src/utils/phoneNumber';
import { createSampleLogo, createSamplePhoto } from './sampleImages';
import { listSentMessages } from './sentMessages';
import { sampleBrandKit } from './testLogin';

const MAX_BATCH_SIZE = 500;

type BrandKit = Partial<Schemas['ProfileInput']>;

/** The newest one-time code that the development server sent to `identifier`. */
export async function readSignInCode(
  apiUrl: string,
  identifier: string,
): Promise<string> {
  const recipient =
    normalizePhoneNumber(identifier) ?? identifier.toLowerCase();
  const messages = await listSentMessages(apiUrl);
  const code = messages.find(message => message.recipient === recipient)?.code;
  if (!code) {
    throw new Error(`No sign-in code was sent to ${recipient}`);
  }
  return code;
}

/** A session on the real server, used without the app. */
export class ApiAccount {
  /** Sends the session's token. */
  readonly apiClient: AxiosInstance;

  private constructor(
    apiUrl: string,
    readonly identifier: string,
    readonly userId: string,
    readonly token: string,
  ) {
    this.apiClient = axios.create({
      baseURL: apiUrl,
      headers: { Authorization: `Bearer ${token}` },
      proxy: false,
    });
  }

  static async signIn(apiUrl: string, identifier: string): Promise<ApiAccount> {
    const apiClient = axios.create({ baseURL: apiUrl, proxy: false });
    await apiClient.post('/auth/request', { identifier });
    const code = await readSignInCode(apiUrl, identifier);
    const { data } = await apiClient.post<{ userId: string; token: string }>(
      '/auth/verify',
      { identifier, code },
    );
    return new ApiAccount(apiUrl, identifier, data.userId, data.token);
  }

  /** Saves the sample brand kit, photo and logo, with `changes` applied. */
  async saveBrandKit(changes: BrandKit = {}): Promise<void> {
    await this.apiClient.put('/profile', {
      ...sampleBrandKit,
      id: randomUUID(),
      photoUri: await this.uploadImage(await createSamplePhoto(), 'image/jpeg'),
      logoUri: await this.uploadImage(await createSampleLogo(), 'image/png'),
      updatedAt: new Date().toISOString(),
      ...changes,
    });
  }

  /** Pushes `drafts` as another phone would, and returns them with their ids. */
  async pushRecords<E extends Entity>(
    entity: E,
    drafts: RecordDraft<E>[],
  ): Promise<(RecordDraft<E> & { id: string })[]> {
    const now = new Date().toISOString();
    const records = drafts.map(draft => ({
      createdAt: now,
      updatedAt: now,
      deleted: false,
      ...draft,
      id: draft.id ?? randomUUID(),
    }));
    for (let index = 0; index < records.length; index += MAX_BATCH_SIZE) {
      const { results } = await this.postSync({
        cursor: 0,
        mutations: records
          .slice(index, index + MAX_BATCH_SIZE)
          .map(record => ({ id: randomUUID(), entity, record })),
      });
      const rejection = results.find(({ status }) => status === 'rejected');
      if (rejection) {
        throw new Error(
          `A ${entity} was rejected: ${JSON.stringify(rejection.reason)}`,
        );
      }
    }
    return records;
  }

  /** The server's records of `entity`, without deleted ones. */
  async listRecords<E extends Entity>(entity: E): Promise<RecordOf<E>[]> {
    const records: unknown[] = [];
    let cursor = 0;
    let hasMore = true;
    while (hasMore) {
      const response = await this.postSync({ cursor, mutations: [] });
      records.push(
        ...response.changes
          .filter(change => change.entity === entity && !change.record.deleted)
          .map(change => change.record),
      );
      ({ cursor, hasMore } = response);
    }
    return records as RecordOf<E>[];
  }

  private async postSync(
    request: Schemas['SyncRequest'],
  ): Promise<Schemas['SyncResponse']> {
    const { data } = await this.apiClient.post<Schemas['SyncResponse']>(
      '/sync',
      request,
    );
    return data;
  }

  private async uploadImage(bytes: Buffer, type: string): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)], { type }), 'image');
    const { data } = await this.apiClient.post<{ url: string }>('/media', form);
    return data.url;
  }
}
