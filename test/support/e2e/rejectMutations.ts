import type { Page } from '@playwright/test';

/** Makes the real server reject every client that the page pushes, by corrupting its phone number in transit. */
export async function corruptPushedPhoneNumbers(
  page: Page,
  apiUrl: string,
): Promise<void> {
  await page.route(`${apiUrl}/sync`, route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"phone":"[^"]*"/g, '"phone":"12345"'),
    }),
  );
}
