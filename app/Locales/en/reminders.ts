export const reminders = {
  channelName: 'Reminders',
  label: 'Reminder',
  none: 'None',
  clear: 'Remove reminder',
  notificationsOff: 'Notifications off – open Settings',
  scheduleFailed: "Can't update your reminders",
  openSettingsFailed: "Can't open Settings",
  notification: {
    pomodoroTitle: 'Pomodoro finished',
    pomodoroBody: 'Nice work. Time for a short break.',
    lockedTaskTitle: 'Task reminder',
    lockedTaskBody: 'Open Sheaf to see it.',
    taskBody: '%{listName} · %{due}',
    countdownBody: 'Today is the day.',
    habitBody: 'Time to check in.',
  },
  help: {
    rowDescription: 'Reminders may arrive late',
    openSettings: 'Open Settings',
    dismiss: 'Not now',
    inexactAlarms: {
      title: 'Allow exact alarms',
      description:
        'Without this permission, Android can hold a reminder or the end of a Pomodoro for up to an hour.\n\nIn Settings, choose Sheaf and turn on “Allow setting alarms and reminders”.',
    },
    batteryOptimization: {
      title: 'Lift battery restrictions',
      description:
        "To save power, some phones stop apps in the background, and their reminders too.\n\nIn Settings, show all apps, choose Sheaf, and pick “Unrestricted” or “Don't optimize”.",
    },
  },
};
