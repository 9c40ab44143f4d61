import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

type Capability = 'camera' | 'contacts' | 'gallerySave';

/** Null when the capability needs no permission on this phone. */
function getPermission(capability: Capability): Permission | null {
  if (Platform.OS === 'android') {
    return {
      camera: PERMISSIONS.ANDROID.CAMERA,
      contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
      gallerySave:
        Platform.Version < FIRST_SCOPED_STORAGE_API_LEVEL
          ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
          : null,
    }[capability];
  }
  return {
    camera: PERMISSIONS.IOS.CAMERA,
    contacts: PERMISSIONS.IOS.CONTACTS,
    // Add-only access is not enough: camera-roll reads the saved asset back, and rejects if it cannot.
    gallerySave: PERMISSIONS.IOS.PHOTO_LIBRARY,
  }[capability];
}

/** Shows the system prompt if the user has not answered it yet. Limited access counts as granted. */
export async function requestCapability(
  capability: Capability,
): Promise<boolean> {
  const permission = getPermission(capability);
  const status = permission ? await request(permission) : RESULTS.GRANTED;
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}
