import { Directory } from 'expo-file-system';

/** ERR_FILE_PICKING_CANCELLED on iOS, and ERR_PICKER_CANCELLED on Android. */
function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && String(error.code).endsWith('_CANCELLED');
}

/** Into a folder that the member picks, so that no copy stays in the app's own. False if they pick none. */
export async function saveFile(name: string, type: string, bytes: Uint8Array): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(name, type).write(bytes);
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}
