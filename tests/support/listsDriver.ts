import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, renderApp, type RenderOptions, triggerEvent } from './renderApp';

/** Launches the app on Lists. */
export async function renderLists(options: RenderOptions = {}) {
  const app = await renderApp(options);

  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await app.pressButton(name);
    await advanceTime(0);
  }

  return {
    ...app,
    pressButtons,
    /** Replaces the text of the open name sheet and presses Enter. */
    submitName: async (name: string) => {
      const field = screen.getByLabelText(/^(List|Folder) name$/);
      await app.user.paste(field, name);
      await app.user.type(field, '', { submitEditing: true });
      await advanceTime(0);
    },
    pullToRefresh: () => triggerEvent(screen.UNSAFE_getByType(RefreshControl).props.onRefresh),
  };
}

/** Returns the line under the name of a list or directory. */
export function getRowSubtitle(name: string) {
  return screen.getByRole('button', { name }).props.accessibilityValue.text;
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
