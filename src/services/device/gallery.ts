import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system photo picker, which needs no permission on either platform. */
export async function pickFromGallery(maxCount: number): Promise<string[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Android pickers before version 13 ignore selectionLimit.
  return (result.assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
}
