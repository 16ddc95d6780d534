import path from "node:path";

import { act, renderRouter } from "expo-router/testing-library";

import { AppProvider } from "../../src/providers/AppProvider";
import { useFeedback } from "../../src/state/feedback";

const ROUTES_DIRECTORY = path.dirname(require.resolve("../../app/_layout"));

/** Renders the real routes on `services` and waits until the stored data has loaded. */
export async function renderApp(services, initialUrl = "/") {
  // The module-level store would keep the toast and the confirmation of the previous test.
  useFeedback.setState({}, true);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>
  });
  await act(async () => undefined);
}
