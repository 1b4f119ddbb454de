import type { FakeExternalFile } from './fakeFileExchange';

export const SAMPLE_MARKDOWN: FakeExternalFile = {
  name: 'Moving day.md',
  content: `# Moving day

## Before
- [ ] Book the van
  - [x] Compare [prices](https://example.com/vans)
  - [ ] Pay the deposit
- [ ] Redirect the **mail**
- [x] Collect boxes

## On the day
- [ ] Read the meters
- [ ] Hand back the keys
`,
};

export const SAMPLE_TODO_TXT: FakeExternalFile = {
  name: 'todo.txt',
  content: `(A) Renew the parking permit +car due:2027-01-20
2027-01-04 Call the vet @phone
x 2027-01-06 Return the library books
`,
};

export const SAMPLE_TICKTICK: FakeExternalFile = {
  name: 'TickTick-backup-2027-01-09.csv',
  content: `"Date: 2027-01-09+0000"
"Version: 7.1"
"Status:
0 Normal
1 Completed
2 Archived"
"Folder Name","List Name","Title","Tags","Content","Is Check list","Due Date","Reminder","Repeat","Priority","Status","Timezone","Is All Day","taskId","parentId"
"","Errands","Post the parcel","town","Label is on the desk","N","2027-01-11T23:00:00+0000","","","5","0","Europe/Berlin","true","1",""
"","Errands","Find the tape","","","N","","","","0","2","Europe/Berlin","","2","1"
"","Errands","Pick up the keys","town","","N","","","","0","2","Europe/Berlin","","3",""
"Home","Garden","Water the herbs","","▫Basil
▪Thyme","Y","2027-01-10T08:00:00+0000","PT0S","FREQ=WEEKLY;INTERVAL=1","0","0","Europe/Berlin","false","4",""
"Home","Garden","Order seeds","","","N","","","","0","0","Europe/Berlin","","5",""
"Work","Hiring","Write the job ad","","","N","","","","3","0","Europe/Berlin","","6",""
`,
};
