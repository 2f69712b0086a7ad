export async function openSignInPage(pageUrl: string): Promise<void> {
  window.location.assign(pageUrl);
}
