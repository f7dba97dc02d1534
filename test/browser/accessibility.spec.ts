import { test } from './support/fixtures';
import { SCREEN_TOURS } from './support/visit-screens';

for (const [name, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${name} screens have no serious accessibility fault in either theme`, async ({ app }) => {
    await runTour(app, () => app.expectAccessible());
  });
}
