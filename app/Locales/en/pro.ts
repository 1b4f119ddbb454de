export const pro = {
  title: 'Sheaf Pro',
  subtitle: 'Pay once. No subscription.',
  footnote: 'Your lists stay yours, with or without Pro.',
  features: {
    unlimitedTrackers: 'Unlimited countdowns and habits',
    quadrantView: 'Quadrant view',
    dueDates: 'Due dates',
    reminders: 'Reminders',
    pomodoro: 'Pomodoro timer',
    subtaskTimers: 'Subtask timers',
    listLock: 'List lock',
    premiumThemes: 'Premium themes',
  },
  loadingPrice: 'Getting the price',
  purchase: 'Unlock for %{price}',
  purchasing: 'Waiting for the store',
  awaitingApproval: 'Waiting for approval',
  restore: 'Restore purchase',
  restoring: 'Looking for your purchase',
  tryAgain: 'Try again',
  unlockedTitle: 'Pro is unlocked',
  unlockedSubtitle: 'Thank you. All of this is yours to keep.',
  continue: 'Continue',
  notices: {
    pending: {
      title: 'Purchase pending',
      description: 'Pro unlocks once it is approved.',
    },
    timeout: {
      title: 'The store is taking too long',
      description: 'If you have paid, Pro will still unlock.',
    },
    unreachable: {
      title: "Can't reach the store",
      description: 'Check your connection and sign-in.',
    },
    failed: {
      title: "The purchase didn't go through",
      description: 'Check your payment method in the store.',
    },
    notOwned: {
      title: 'Nothing to restore',
      description: 'No purchase on this store account.',
    },
  },
};
