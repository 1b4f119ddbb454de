import type { FakeNotifier } from '../fakeNotifier';
import type { MenuAction, MenuSection } from './menuSection';

/** Imitates a visit to the system settings: `changeSettings`, then a return to the foreground. */
function createSettingsAction(changeSettings: (notifier: FakeNotifier) => void): MenuAction {
  return ({ notifier, lifecycle }) => {
    changeSettings(notifier);
    lifecycle.setPhase('active');
  };
}

function createPressAction(linkPrefix: string): MenuAction {
  return ({ notifier }) => {
    const reminder = notifier.getScheduled().find(({ link }) => link.startsWith(linkPrefix));
    if (reminder) notifier.pressNotification(reminder);
  };
}

export const notificationsSection: MenuSection = {
  title: 'Notifications',
  actions: {
    'Deny notifications': createSettingsAction((notifier) => notifier.setPermission('denied')),
    'Allow notifications': createSettingsAction((notifier) => notifier.setPermission('granted')),
    'Restrict alarms and battery': createSettingsAction((notifier) =>
      notifier.setRestrictions(['inexactAlarms', 'batteryOptimization']),
    ),
    'Lift alarm and battery restrictions': createSettingsAction((notifier) =>
      notifier.setRestrictions([]),
    ),
    'Press the next task reminder': createPressAction('sheaf://task'),
    'Press the next countdown reminder': createPressAction('sheaf://countdowns'),
    'Press the next habit reminder': createPressAction('sheaf://habits'),
    'Press the Pomodoro notification': createPressAction('sheaf://timer'),
  },
};
