import {
  getProfile,
  putProfile,
  uploadMedia,
} from '../../api/endpoints/profile';
import { getProblemCode, getResponseStatus } from '../../api/errors';
import type { Schemas } from '../../api/types';
import {
  NO_IMAGE,
  PROFILE_IMAGE_NAMES,
  type ImageRejection,
  type ProfileImage,
  type ProfileImageName,
  type ProfileStore,
  type StoredProfile,
} from '../../database/profileStore';
import type { FilePath } from '../../platform/fileSystem';
import { downloadFile } from '../downloadFile';
import type { SyncContext } from './syncContext';

const IMAGE_REJECTIONS: Partial<Record<number, ImageRejection>> = {
  413: 'tooLarge',
  415: 'unsupported',
};

function adoptServerProfile(
  server: Schemas['Profile'],
  local: StoredProfile | null,
): StoredProfile {
  function adoptImage(
    name: ProfileImageName,
    url: string | null,
  ): ProfileImage {
    return local && local[name].url === url
      ? local[name]
      : { ...NO_IMAGE, url };
  }
  const {
    name,
    designation,
    phone,
    whatsapp,
    email,
    city,
    languages,
    agentCode,
    arn,
    brandColor,
  } = server;
  return {
    id: server.id,
    updatedAt: server.updatedAt,
    fields: {
      name,
      designation,
      phone,
      whatsapp,
      email,
      city,
      languages,
      agentCode,
      arn,
      brandColor,
    },
    photo: adoptImage('photo', server.photoUri),
    logo: adoptImage('logo', server.logoUri),
    syncStatus: 'synced',
  };
}

/** Adopts a newer profile of the server. An older one means a restored backup, so the local one is sent again. */
export function mergeServerProfile(
  profileStore: ProfileStore,
  server: Schemas['Profile'] | null,
): Promise<void> {
  return profileStore.updateProfile(local => {
    if (!local) {
      return server && adoptServerProfile(server, null);
    }
    if (!server || server.updatedAt < local.updatedAt) {
      return local.syncStatus === 'synced'
        ? { ...local, syncStatus: 'pending' }
        : local;
    }
    return server.updatedAt > local.updatedAt
      ? adoptServerProfile(server, local)
      : local;
  });
}

/** Does nothing when the image was replaced after `expected` was read. */
function updateImage(
  profileStore: ProfileStore,
  name: ProfileImageName,
  expected: ProfileImage,
  fields: Partial<ProfileImage>,
): Promise<void> {
  return profileStore.updateProfile(current =>
    current &&
    current[name].path === expected.path &&
    current[name].url === expected.url
      ? { ...current, [name]: { ...current[name], ...fields } }
      : current,
  );
}

async function uploadImage(
  context: SyncContext,
  path: FilePath,
): Promise<Partial<ProfileImage>> {
  if (!(await context.fileSystem.hasFile(path))) {
    return NO_IMAGE;
  }
  const form = new FormData();
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  await context.fileSystem.appendFormFile(form, {
    name: 'file',
    path,
    mimeType,
  });
  try {
    return {
      url: await uploadMedia(context.apiClient, form, context.requestConfig),
    };
  } catch (error) {
    const rejection = IMAGE_REJECTIONS[getResponseStatus(error) ?? 0];
    if (!rejection) {
      throw error;
    }
    return { rejection };
  }
}

/** Drops the URLs, so that the next run uploads the local files again. */
function clearImageUrls(profile: StoredProfile): StoredProfile {
  return {
    ...profile,
    photo: { ...profile.photo, url: null },
    logo: { ...profile.logo, url: null },
  };
}

async function pushProfile(
  context: SyncContext,
  profile: StoredProfile,
): Promise<void> {
  const { apiClient, profileStore, requestConfig } = context;
  const urls = { photo: profile.photo.url, logo: profile.logo.url };
  for (const name of PROFILE_IMAGE_NAMES) {
    const image = profile[name];
    if (image.path && !image.url && !image.rejection) {
      const outcome = await uploadImage(context, image.path);
      urls[name] = outcome.url ?? null;
      await updateImage(profileStore, name, image, outcome);
    }
  }

  /** An edit made during the request stays pending. */
  function updateUnlessEdited(
    getNext: (current: StoredProfile) => StoredProfile,
  ): Promise<void> {
    return profileStore.updateProfile(current =>
      current?.updatedAt === profile.updatedAt ? getNext(current) : current,
    );
  }

  try {
    const { id, updatedAt, fields } = profile;
    const request = {
      ...fields,
      id,
      updatedAt,
      photoUri: urls.photo,
      logoUri: urls.logo,
    };
    const winner = await putProfile(apiClient, request, requestConfig);
    await updateUnlessEdited(current => adoptServerProfile(winner, current));
  } catch (error) {
    const problemCode = getProblemCode(error);
    if (problemCode === 'validation_failed') {
      await updateUnlessEdited(current => ({
        ...current,
        syncStatus: 'rejected',
      }));
      return;
    }
    if (problemCode === 'unknown_media') {
      await updateUnlessEdited(clearImageUrls);
    }
    throw error;
  }
}

/** Downloads the profile's images that have a URL and no local file. */
export async function downloadMissingImages({
  fileSystem,
  profileStore,
  signal,
}: SyncContext): Promise<void> {
  for (const name of PROFILE_IMAGE_NAMES) {
    const image = (await profileStore.getProfile())?.[name];
    if (image?.url && !image.path) {
      const path = profileStore.createImagePath(
        name,
        image.url.endsWith('.png'),
      );
      await downloadFile(fileSystem, { url: image.url, path, signal });
      await updateImage(profileStore, name, image, { path });
    }
  }
}

/** Sends a pending profile after its images, or fetches the server's. */
export async function syncProfile(context: SyncContext): Promise<void> {
  const { apiClient, profileStore, requestConfig } = context;
  if ((await profileStore.getProfile())?.syncStatus !== 'pending') {
    await mergeServerProfile(
      profileStore,
      await getProfile(apiClient, requestConfig),
    );
  }
  const profile = await profileStore.getProfile();
  if (profile?.syncStatus === 'pending') {
    await pushProfile(context, profile);
  }
}
