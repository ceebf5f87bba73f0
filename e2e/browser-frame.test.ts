import { quoteTo } from './testing/booking';
import { button, sheet } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

test('a wide window shows the app in a phone-sized frame, sheets included', async ({
  customer: { page },
}) => {
  await page.setViewportSize({ width: 1390, height: 944 });
  await quoteTo(page, trip.dropoff.address);
  await button(page, 'Price details').click();

  expect(await page.locator('#phone').boundingBox()).toEqual({
    x: 500,
    y: 50,
    width: 390,
    height: 844,
  });
  expect(await sheet(page).boundingBox()).toMatchObject({ x: 500, width: 390 });
});

test('code, fonts and map tiles all come from our own server', async ({
  customer: { page },
  server,
}) => {
  const urls: URL[] = [];
  page.context().on('request', request => urls.push(new URL(request.url())));
  await page.reload();
  await quoteTo(page, trip.dropoff.address);

  await expect.poll(() => urls.join()).toMatch(/\.ttf.*\/tiles\//);
  expect(new Set(urls.map(url => url.origin))).toEqual(new Set([server.url]));
});
