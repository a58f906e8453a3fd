import {
  NOTIFICATION_PERMISSION_KEY,
  SCHEDULED_NOTIFICATIONS_KEY,
} from '../../dev/web/services/storageKeys';

function describeRequest(request) {
  const url = new URL(request.url());
  return {
    method: request.method(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers(),
    body: request.postDataJSON(),
  };
}

// Playwright's own HTTP client is unaffected by offline emulation.
async function fulfillOffline(route) {
  await route.fulfill({ response: await route.fetch() });
}

/**
 * Makes a browser context one device that uses the API at apiBaseUrl. Each
 * uncaught page error and each request to another origin, which is also
 * blocked, goes to reportViolation.
 */
export async function createDevice(
  page,
  { previewUrl, apiBaseUrl, reportViolation },
) {
  const context = page.context();
  const configUrl = `${previewUrl}/config.json`;
  const apiRequests = [];
  let isOnline = true;

  context.on('weberror', webError => {
    reportViolation(`Uncaught page error: ${webError.error().stack}`);
  });
  context.on('request', request => {
    if (request.url().startsWith(`${apiBaseUrl}/`)) {
      apiRequests.push(describeRequest(request));
    }
  });
  await context.route(
    url => ![previewUrl, apiBaseUrl].includes(url.origin),
    route => {
      reportViolation(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );
  // An installed app launches in airplane mode, so the preview must load too.
  await context.route(`${previewUrl}/**`, route =>
    isOnline ? route.continue() : fulfillOffline(route),
  );
  await context.route(configUrl, route =>
    route.fulfill({ json: { apiPort: Number(new URL(apiBaseUrl).port) } }),
  );

  return {
    page,
    apiRequests,
    async setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      await context.setOffline(!isOnline);
    },
    getScheduledNotifications: () =>
      page.evaluate(
        key => JSON.parse(localStorage.getItem(key)) ?? [],
        SCHEDULED_NOTIFICATIONS_KEY,
      ),
    setNotificationPermission: permission =>
      page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [NOTIFICATION_PERMISSION_KEY, permission],
      ),
    setBillingOutcome: outcome =>
      page.evaluate(value => window.fakeBilling.setOutcome(value), outcome),
  };
}
