import { parse } from 'expo-linking';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export async function openSignInPage(pageUrl: string, returnUrl: string): Promise<void> {
  const result = await openAuthSessionAsync(pageUrl, returnUrl, {
    preferEphemeralSession: true,
    // Otherwise Android closes the page when the user switches to their mail app for the code.
    showInRecents: true,
  });
  if (result.type !== 'success') return;
  // Android also delivers the return URL as a deep link to the same route; iOS does not.
  router.navigate({ pathname: '/signed-in', params: parse(result.url).queryParams ?? {} });
}
