import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import checkDatabaseAccess from '../../support/globalSetup';
import { findChromium } from './chromium';
import { servePreview } from './preview';
import { createTemplateStorage } from './templateStorage';

/** Serves the preview, unless PREVIEW_URL names a running one, and seeds the template. */
export default async function setUpJourneys() {
  await runEntryPoint(async () => void findChromium());
  await checkDatabaseAccess();

  const preview = process.env.PREVIEW_URL ? undefined : await servePreview();
  const template = await createTemplateStorage();

  return async () => {
    await template.remove();
    await preview?.close();
  };
}
