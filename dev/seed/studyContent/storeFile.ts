import { getFakeUrl } from '../../fakes/getFakeUrl';
import { createMediaControls } from '../../fakes/media/controls';
import { readStackAddress } from '../../stack/environment';

/** Returns the file's MediaStore URL. */
export function storeFile(path: string, content: Buffer, mimeType = 'image/jpeg'): Promise<string> {
  const media = createMediaControls({ baseUrl: getFakeUrl(readStackAddress(), 'media') });
  return media.storeFile({ path, mimeType, content });
}
