export const settings = {
  getPro: { title: 'Get Sheaf Pro', description: 'One purchase unlocks everything' },
  hasPro: { title: 'Sheaf Pro', description: 'Everything is unlocked. Thank you.' },
  theme: 'Theme',
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  filesAndWidgets: 'Files and widgets',
  storageLocation: 'Storage location',
  recentlyDeleted: 'Recently deleted',
  about: {
    title: 'Privacy and about',
    version: 'Version %{version}',
    account: {
      title: 'No account',
      description: 'Sheaf never asks for your name, email address or phone number.',
    },
    collection: {
      title: 'Nothing is collected',
      description:
        'There are no analytics and no ads. Sheaf contacts only your app store, for the Pro purchase.',
    },
    files: {
      title: 'Your lists are your files',
      description:
        'They stay on this phone, or in the folder you pick. Countdowns and habits stay on this phone.',
    },
    lock: {
      title: 'A lock hides a list in Sheaf',
      description:
        'It keeps the tasks out of widgets, search and notifications. The file itself is not encrypted.',
    },
    backup: {
      title: 'Keep a copy',
      description:
        'Removing Sheaf removes everything it keeps on this phone. Use “Export all data” in Settings first.',
    },
    credits: 'Set in Bricolage Grotesque (SIL Open Font License). Icons by Lucide (ISC License).',
  },
};
