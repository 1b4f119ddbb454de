export const files = {
  location: {
    title: 'Where your lists live',
    appName: 'On this phone',
    appDescription: "Sheaf's own folder, visible in Files",
    pickedDescription: 'The folder you picked',
    pick: 'Pick a folder',
    pickAnother: 'Pick another folder',
    pickDescription: 'From a cloud drive or a sync app',
    hint: 'Pick the same folder on another device to see the same lists there. Not every drive lets apps pick a folder.',
    failed: "Can't change the location",
    moveTitle: 'Bring your lists along?',
    moveDescription:
      'Each list is copied and checked before it leaves the old folder. Lists you leave behind show again when you switch back.',
    from: 'From',
    to: 'To',
    move: { one: 'Move 1 list', other: 'Move %{count} lists' },
    switchOnly: 'Switch without moving',
    movingTitle: 'Moving your lists',
    skippedTitle: { one: '1 list stayed behind', other: '%{count} lists stayed behind' },
    skippedDescription:
      "A list that isn't downloaded or can't be copied is never moved. Still in the previous location:",
  },
  listProgress: {
    one: '%{completedCount} of 1 list',
    other: '%{completedCount} of %{count} lists',
  },
  shareFailed: "Can't share the list",
  markdownDue: 'due %{date}',
  preview: {
    doneCount: '%{count} done',
    doneTask: '%{title}, done',
  },
  received: {
    title: 'Received list',
    opening: 'Opening the file…',
    openFailed: "Can't open this file",
    unreadable: "Can't read this list",
    chooseAnother: 'Choose another file',
    add: 'Add to my lists',
    addFailed: "Can't add this list",
    matchTitle: 'You already have “%{name}”',
    matchDescription:
      "Merging adds what's new in this file and keeps your version of everything else.",
    merge: 'Merge',
    keepBoth: 'Keep both',
    copyName: '%{name} (received)',
  },
};
