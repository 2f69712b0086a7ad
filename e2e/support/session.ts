/** Opens `path` in the app, signed in as the user of the API client. */
export async function openAs(page, client, path = '/') {
  await page.goto(`${client.serverUrl}/healthz`);
  await page.evaluate((token) => {
    sessionStorage.clear();
    sessionStorage.setItem('watthall.token', token);
  }, client.token);
  await page.goto(client.serverUrl + path);
}
