import { COUNTDOWN_FORMAT, HABIT_FORMAT, type TrackerFormat } from '@Domain/trackerFile';
import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, type RenderOptions } from './renderApp';

/** Launches the app and opens the Countdowns or Habits tab. */
export async function renderTrackerTab(tabName: 'Countdowns' | 'Habits', options?: RenderOptions) {
  const app = await renderApp(options);
  await app.openTab(tabName);

  async function readSavedItems<Item>({ fileName, parseFile }: TrackerFormat<Item>) {
    await advanceTime(1000);
    return parseFile(app.fakes.storage.privateFiles.getFileText(fileName)).items;
  }

  return {
    ...app,
    readSavedCountdowns: () => readSavedItems(COUNTDOWN_FORMAT),
    readSavedHabits: () => readSavedItems(HABIT_FORMAT),
    pressCheckbox: (name: string | RegExp) =>
      app.user.press(screen.getByRole('checkbox', { name })),
    pressRadio: (name: string | RegExp) => app.user.press(screen.getByRole('radio', { name })),
    buyPro: async () => {
      await app.pressButton('Unlock for $4.99');
      await app.pressButton('Continue');
    },
  };
}
