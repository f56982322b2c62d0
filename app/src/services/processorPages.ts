import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

type CreateLink = (input: { body: { returnUrl: string } }) => Promise<{ url: string }>;

/**
 * Opens a page of the payment processor in a browser session, and resolves when it closes. The
 * session's result is unreliable on Android, so the caller asks the server what changed.
 */
export async function openProcessorPage(createLink: CreateLink): Promise<void> {
  const returnUrl = createURL('payments');
  const { url } = await createLink({ body: { returnUrl } });
  await openAuthSessionAsync(url, returnUrl);
}
