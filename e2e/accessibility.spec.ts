import { listAccessibilityViolations } from "./support/accessibility";
import { SCENARIOS } from "./support/screens/scenarios";
import { runSteps } from "./support/screens/steps";
import { expect, test } from "./support/test";

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: every state is accessible`, async ({ page }) => {
    for (const [stateName, steps] of Object.entries(scenario)) {
      await test.step(stateName, async () => {
        await runSteps(page, steps);
        expect.soft(await listAccessibilityViolations(page), stateName).toEqual([]);
      });
    }
  });
}
