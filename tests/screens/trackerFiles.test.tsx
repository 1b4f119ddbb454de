import { screen } from '@testing-library/react-native';
import { seedTrackers } from '../../dev/seedTrackers';
import { advanceTime } from '../support/renderApp';
import { renderTrackerTab } from '../support/trackerApp';
import { createCountdown, createHabit } from '../support/trackerFixtures';

describe('an unreadable file', () => {
  function renderUnreadableFile() {
    return renderTrackerTab('Countdowns', {
      prepareFakes: ({ storage }) => storage.privateFiles.putFile('countdowns.json', ''),
    });
  }

  it('is shown with its cause', async () => {
    await renderUnreadableFile();

    expect(screen.getByText("Can't read your countdowns")).toBeOnTheScreen();
    expect(screen.getByText(/The file is empty/)).toBeOnTheScreen();
  });

  it('keeps the form from opening, so that nothing typed is lost', async () => {
    const { openTab, pressButton } = await renderUnreadableFile();
    await openTab('Lists');

    await pressButton('Create');
    await pressButton('Countdown');

    expect(await screen.findByText(/Can't read your countdowns/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  it('loads on Retry once it is readable', async () => {
    const { fakes, pressButton } = await renderUnreadableFile();

    seedTrackers(fakes.storage, { countdowns: [createCountdown()] });
    await pressButton('Retry');

    expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function checkInOnFullDisk() {
    const app = await renderTrackerTab('Habits', { habits: [createHabit()] });
    app.fakes.storage.privateFiles.behavior.isDiskFull = true;
    await app.pressCheckbox('Morning walk');
    await advanceTime(500);
    return app;
  }

  it('is shown with its cause', async () => {
    await checkInOnFullDisk();

    expect(screen.getByText('Habits not saved')).toBeOnTheScreen();
    expect(screen.getByText('There is no storage space left.')).toBeOnTheScreen();
  });

  it('is saved on Retry', async () => {
    const { fakes, pressButton, readSavedHabits } = await checkInOnFullDisk();

    fakes.storage.privateFiles.behavior.isDiskFull = false;
    await pressButton('Retry');

    expect(await readSavedHabits()).toMatchObject([{ checkins: [{ date: '2027-01-09' }] }]);
    expect(screen.queryByText('Habits not saved')).not.toBeOnTheScreen();
  });
});
