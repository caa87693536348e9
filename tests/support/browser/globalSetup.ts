import { PROJECT_ID } from '../../../dev/addresses';
import { readStackAddress } from '../../../dev/stack/environment';
import { assertStackRunning } from '../../../dev/stack/prerequisites';
import { checkIndexUsage } from '../testProject';
import { servePreviewBuild } from './servePreviewBuild';

export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await assertStackRunning(readStackAddress());
  const previewServer = await servePreviewBuild();
  process.env.LAMPLIGHT_PREVIEW_URL = previewServer.url;
  return () => checkIndexUsage(PROJECT_ID).finally(previewServer.close);
}
