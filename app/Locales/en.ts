import { archive } from './en/archive';
import { common } from './en/common';
import { countdowns } from './en/countdowns';
import { errors } from './en/errors';
import { files } from './en/files';
import { habits } from './en/habits';
import { importing } from './en/importing';
import { links } from './en/links';
import { listDetail } from './en/listDetail';
import { lists } from './en/lists';
import { lock } from './en/lock';
import { notes } from './en/notes';
import { pro } from './en/pro';
import { recovery } from './en/recovery';
import { reminders } from './en/reminders';
import { search } from './en/search';
import { settings } from './en/settings';
import { taskDetail } from './en/taskDetail';
import { timer } from './en/timer';
import { today } from './en/today';
import { trackers } from './en/trackers';
import { widgets } from './en/widgets';

export const en = {
  archive,
  common,
  countdowns,
  errors,
  files,
  habits,
  importing,
  links,
  listDetail,
  lists,
  lock,
  notes,
  pro,
  recovery,
  reminders,
  search,
  settings,
  taskDetail,
  timer,
  today,
  trackers,
  widgets,
};
