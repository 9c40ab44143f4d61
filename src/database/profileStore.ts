import type { Schemas } from '../api/types';
import type { FilePath, FileSystem } from '../platform/fileSystem';
import type { SqlDatabase } from '../platform/storage';
import { createEmitter } from '../utils/emitter';
import type { ChangeOrigin } from './recordStore';
import { getNextUpdatedAt } from './recordWriter';
import { createId } from './records';
import { createValueStore } from './valueStore';

const PROFILE_KEY = 'profile';

export const PROFILE_IMAGE_NAMES = ['photo', 'logo'] as const;
export type ProfileImageName = (typeof PROFILE_IMAGE_NAMES)[number];

export type ProfileFields = Required<
  Omit<
    Schemas['Profile'],
    'id' | 'userId' | 'updatedAt' | 'photoUri' | 'logoUri'
  >
>;

export type ImageRejection = 'tooLarge' | 'unsupported';

/** With only a path it awaits upload, and with only a URL it awaits download. */
export interface ProfileImage {
  path: FilePath | null;
  url: string | null;
  rejection: ImageRejection | null;
}

export const NO_IMAGE: ProfileImage = {
  path: null,
  url: null,
  rejection: null,
};

export interface StoredProfile extends Record<ProfileImageName, ProfileImage> {
  id: string;
  updatedAt: string;
  fields: ProfileFields;
  syncStatus: 'synced' | 'pending' | 'rejected';
}

/** A newly picked image, null to remove the image, or undefined to keep it. */
export type ProfileImageInput =
  { uri: string; mimeType?: string } | null | undefined;

export interface ProfileInput extends Partial<
  Record<ProfileImageName, ProfileImageInput>
> {
  fields: ProfileFields;
}

type ProfileUpdater = (current: StoredProfile | null) => StoredProfile | null;

export interface ProfileStore {
  getProfile(): Promise<StoredProfile | null>;
  /** Stores the agent's edit, with copies of the picked images, and marks it as pending. */
  saveProfile(input: ProfileInput): Promise<void>;
  /** Records an outcome of sync atomically, and removes the image files that it no longer names. */
  updateProfile(getNext: ProfileUpdater): Promise<void>;
  /** A path that no other image has had, so that image views cannot show a cached one. */
  createImagePath(name: ProfileImageName, isPng: boolean): FilePath;
  subscribe(listener: (origin: ChangeOrigin) => void): () => void;
}

export function createProfileStore(
  database: SqlDatabase,
  fileSystem: FileSystem,
  fileDirectory: FilePath,
): ProfileStore {
  const emitter = createEmitter<ChangeOrigin>();

  const createImagePath: ProfileStore['createImagePath'] = (name, isPng) =>
    `${fileDirectory}/profile/${name}-${createId()}.${isPng ? 'png' : 'jpg'}`;

  async function replaceProfile(
    origin: ChangeOrigin,
    getNext: ProfileUpdater,
  ): Promise<void> {
    const { previous, next } = await database.runTransaction(
      async transaction => {
        const values = createValueStore(transaction);
        const current = await values.getValue<StoredProfile>(PROFILE_KEY);
        const replacement = getNext(current);
        if (replacement !== current) {
          await values.setValue(PROFILE_KEY, replacement);
        }
        return { previous: current, next: replacement };
      },
    );
    if (next === previous) {
      return;
    }
    emitter.emit(origin);
    const unusedPaths = PROFILE_IMAGE_NAMES.flatMap(name => {
      const path = previous?.[name].path;
      return path && path !== next?.[name].path ? [path] : [];
    });
    // The change is committed, so a file that cannot be removed is not the caller's failure.
    await Promise.allSettled(
      unusedPaths.map(path => fileSystem.removePath(path)),
    );
  }

  async function importImage(
    name: ProfileImageName,
    input: ProfileImageInput,
  ): Promise<ProfileImage | undefined> {
    if (!input) {
      return input === null ? NO_IMAGE : undefined;
    }
    const path = createImagePath(
      name,
      /png$/i.test(input.mimeType ?? input.uri),
    );
    await fileSystem.copyFile(input.uri, path);
    return { ...NO_IMAGE, path };
  }

  return {
    getProfile: () => createValueStore(database).getValue(PROFILE_KEY),
    async saveProfile(input) {
      const photo = await importImage('photo', input.photo);
      const logo = await importImage('logo', input.logo);
      await replaceProfile('local', current => ({
        id: current?.id ?? createId(),
        updatedAt: getNextUpdatedAt(current?.updatedAt, Date.now()),
        fields: input.fields,
        photo: photo ?? current?.photo ?? NO_IMAGE,
        logo: logo ?? current?.logo ?? NO_IMAGE,
        syncStatus: 'pending',
      }));
    },
    updateProfile: getNext => replaceProfile('server', getNext),
    createImagePath,
    subscribe: emitter.subscribe,
  };
}
