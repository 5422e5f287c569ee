import { test } from '../support/browser/previewTest';
import { captureBuildOptions } from './captureBuildOptions';
import { captureBuildStates } from './captureBuildStates';
import { captureEdgeStates } from './captureEdgeStates';
import { captureFailureStates } from './captureFailureStates';
import { captureMainPath } from './captureMainPath';
import { capturePremiumTools } from './capturePremiumTools';

const ANIMATION_TIMEOUT_MS = 500;

const MAIN_JOURNEYS = [captureMainPath, capturePremiumTools, captureBuildOptions];
const ALL_JOURNEYS = [
  ...MAIN_JOURNEYS,
  captureBuildStates,
  captureEdgeStates,
  captureFailureStates,
];

const VARIANTS = [
  { name: 'light', journeys: ALL_JOURNEYS },
  { name: 'dark', theme: 'Dark', journeys: ALL_JOURNEYS },
  { name: 'high-contrast', theme: 'High contrast', journeys: ALL_JOURNEYS },
  { name: 'bold-text', isBoldText: true },
  { name: 'small-phone', width: 320, height: 568 },
  { name: 'phone-landscape', width: 844, height: 390 },
  { name: 'tablet-portrait', width: 820, height: 1180 },
  { name: 'tablet-landscape', width: 1180, height: 820 },
];

for (const {
  name,
  theme,
  isBoldText,
  width = 390,
  height = 844,
  journeys = MAIN_JOURNEYS,
} of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme: theme ? 'dark' : 'light' });

    for (const captureJourney of journeys) {
      test(captureJourney.name, async ({ app, page, samples }) => {
        await app.openTab('Settings');
        if (theme) await app.selectOption(theme);
        if (isBoldText) await app.toggleSwitch('Bold text');
        await app.openTab('Staging');

        await captureJourney(
          app,
          samples,
          async function captureScreen(screenName, delayMs = ANIMATION_TIMEOUT_MS) {
            await page.waitForTimeout(delayMs);
            await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
          },
        );
      });
    }
  });
}
