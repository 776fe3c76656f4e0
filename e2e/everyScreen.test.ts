import { ONE_OF_EACH } from '../test/records';
import { SCREENS } from '../test/screens';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`at 320 px in the ${colorScheme}, no screen has a serious violation, clipped text or a console error`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    await app.makePro();
    await app.seed(ONE_OF_EACH);
    await app.open('/');
    for (const [link, text] of SCREENS) {
      await test.step(link, async () => {
        await page.goto(link);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeAttached();
        await audit(page);
      });
    }
  });
}
