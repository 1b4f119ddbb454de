import type { AppDriver } from '../support/browserApp';
import { captureState } from '../support/captureState';

const TIMER_BAR_NAME = /^Open timer/;

function pressButtons(...names: (string | RegExp)[]) {
  return async ({ app }: { app: AppDriver }) => {
    for (const name of names) await app.pressButton(name);
  };
}

captureState('timer-ready', 'Task with time entries', pressButtons('Buy paint', 'Focus'));
captureState(
  'timer-ready-free',
  'Free user in a list',
  pressButtons('Measure the worktop', 'Focus'),
);
captureState('timer-running', 'Pomodoro running', pressButtons(TIMER_BAR_NAME));
captureState('timer-paused', 'Pomodoro paused', pressButtons(TIMER_BAR_NAME));
captureState('timer-finished', 'Pomodoro finished while closed', pressButtons(TIMER_BAR_NAME));
captureState(
  'timer-long-title',
  'Stopwatch past an hour, long title',
  pressButtons(TIMER_BAR_NAME),
);
captureState(
  'timer-another-running',
  'Pomodoro running',
  pressButtons('Sand the banister', 'Focus'),
);
captureState(
  'timer-missing-task',
  'Timer on a task deleted elsewhere',
  pressButtons(TIMER_BAR_NAME),
);
captureState(
  'timer-not-saved',
  'Timer on a task deleted elsewhere',
  pressButtons(TIMER_BAR_NAME, 'Stop the timer'),
);
captureState('timer-bar-running', 'Pomodoro running', pressButtons('Buy paint'));
captureState('timer-bar-paused', 'Pomodoro paused', pressButtons('Back'));
captureState('timer-bar-long-title', 'Stopwatch past an hour, long title');
captureState(
  'timer-bar-not-saved',
  'Timer on a task deleted elsewhere',
  pressButtons(TIMER_BAR_NAME, 'Stop the timer', 'Minimize'),
);
captureState('timer-bar-finished', 'Pomodoro finished while closed');
captureState('timer-bar-locked-list', 'Timer in a locked list');
captureState('timer-entries', 'Task with time entries', pressButtons('Buy paint', /^Time spent/));
captureState(
  'timer-entries-undo',
  'Task with time entries',
  pressButtons('Buy paint', /^Time spent/, /^Remove 7 min/),
);
