import { v5 as createNameUuid } from 'uuid';
import type { Creation } from '../../database/records';
import { getFileName } from '../../platform/fileSystem';
import type { FilePath, FileSystem, SharedFile } from '../../platform/types';
import { getCreationDirectory, type Account } from '../../services/account';
import type { OwnPicture, PosterBase } from './posterBase';
import { pickSettings } from './posterSettings';

type CreationIdentity = Omit<Creation, 'createdAt' | 'updatedAt'>;

/** The files of a Creation on this phone. Only its settings sync, so any of them may be missing. */
interface CreationFiles {
  readBase(creation: CreationIdentity): Promise<PosterBase | null>;
  /** Keeps what is needed to edit the creation offline. */
  writeBase(creationId: string, base: PosterBase): Promise<void>;
  /** Null when there is no export of the creation's current settings. */
  findExport(creation: CreationIdentity): Promise<SharedFile | null>;
  /** Copies a temporary export and removes the earlier ones. */
  storeExport(
    creation: CreationIdentity,
    file: SharedFile,
  ): Promise<SharedFile>;
}

function hashSettings(creation: CreationIdentity): string {
  const description = JSON.stringify([
    creation.templateId,
    pickSettings(creation),
  ]);
  return createNameUuid(description, createNameUuid.URL).slice(0, 8);
}

export function createCreationFiles(
  fileSystem: FileSystem,
  account: Account,
): CreationFiles {
  function getPath(creationId: string, name: string): FilePath {
    return `${getCreationDirectory(account.fileDirectory, creationId)}/${name}`;
  }

  async function storePicture(
    creationId: string,
    picture: OwnPicture,
  ): Promise<OwnPicture> {
    const path = getPath(creationId, getFileName(picture.path));
    if (path !== picture.path) {
      await fileSystem.copyFile(fileSystem.getUri(picture.path), path);
    }
    return { ...picture, path };
  }

  return {
    async readBase({ id, templateId }) {
      const path = getPath(id, 'base.json');
      if (!(await fileSystem.hasFile(path))) {
        return null;
      }
      const base = JSON.parse(await fileSystem.readText(path)) as PosterBase;
      // Another phone may have moved the creation to a translation of its template.
      return (base.template?.id ?? null) === templateId ? base : null;
    },

    async writeBase(creationId, base) {
      const storedBase: PosterBase = base.picture
        ? { picture: await storePicture(creationId, base.picture) }
        : { template: base.template };
      await fileSystem.writeText(
        getPath(creationId, 'base.json'),
        JSON.stringify(storedBase),
      );
    },

    async findExport(creation) {
      const files = await fileSystem.listFiles(
        getPath(creation.id, `exports/${hashSettings(creation)}`),
      );
      const path = files[0]?.path;
      return path
        ? { path, mimeType: path.endsWith('.mp4') ? 'video/mp4' : 'image/png' }
        : null;
    },

    async storeExport(creation, { path: sourcePath, mimeType }) {
      const earlierFiles = await fileSystem.listFiles(
        getPath(creation.id, 'exports'),
      );
      // A new name each time, because image views cache by URI.
      const path = getPath(
        creation.id,
        `exports/${hashSettings(creation)}/${getFileName(sourcePath)}`,
      );
      await fileSystem.copyFile(fileSystem.getUri(sourcePath), path);
      await Promise.all(
        earlierFiles.map(file => fileSystem.removePath(file.path)),
      );
      return { path, mimeType };
    },
  };
}
