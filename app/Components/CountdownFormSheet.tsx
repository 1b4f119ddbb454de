import { useStores } from '@Contexts/StoresContext';
import { addCalendarDays } from '@Domain/calendarDate';
import { type Countdown, COUNTDOWN_REPEATS, type CountdownDraft } from '@Domain/countdown';
import { findTitleProblem, MAX_TITLE_LENGTH } from '@Domain/title';
import { findLeastUsedColor } from '@Domain/tracker';
import { useDraft } from '@Hooks/useDraft';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeTitleProblem } from '@Locales/describeTitleProblem';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { DatePickerSheet } from './DatePickerSheet';
import { Row } from './Row';
import { SegmentedControl } from './SegmentedControl';
import { TrackerFormSheet } from './TrackerFormSheet';

interface CountdownFormSheetProps {
  /** The countdown to edit. Without it, the form adds one. */
  countdown?: Countdown;
  onClose: () => void;
}

export function CountdownFormSheet({ countdown, onClose }: CountdownFormSheetProps): ReactElement {
  const { countdowns } = useStores();
  const today = useToday();
  const defaultColor = useStore(countdowns, (state) => findLeastUsedColor(state.countdowns));
  const { hueId } = useTrackerColor(countdown ?? { color: defaultColor });
  const { draft, hasChanges, updateDraft } = useDraft<CountdownDraft>({
    title: countdown?.title ?? '',
    targetDate: countdown?.targetDate ?? addCalendarDays(today, 1),
    repeat: countdown?.repeat ?? 'none',
    reminderTime: countdown?.reminderTime ?? null,
    color: hueId,
  });
  const [isPickingDate, setIsPickingDate] = useState(false);

  function saveCountdown(): void {
    if (countdown) countdowns.editCountdown(countdown.id, draft);
    else countdowns.addCountdown(draft);
  }

  return (
    <>
      <TrackerFormSheet
        title={getText(countdown ? 'countdowns.editTitle' : 'countdowns.add')}
        draft={draft}
        hasChanges={hasChanges}
        textField={{
          label: getText('countdowns.titleLabel'),
          placeholder: getText('countdowns.titlePlaceholder'),
          initialValue: draft.title,
          error: describeTitleProblem(findTitleProblem(draft.title, MAX_TITLE_LENGTH), 'title'),
          onChangeText: (title) => updateDraft({ title }),
        }}
        firstRow={
          <Row
            icon={Calendar}
            label={getText('countdowns.dateLabel')}
            value={formatDate(draft.targetDate, 'shortWithYear')}
            hasChevron
            onPress={() => setIsPickingDate(true)}
          />
        }
        onChange={updateDraft}
        onSave={saveCountdown}
        onClose={onClose}
      >
        <View>
          <AppText aria-hidden variant="caption" isSecondary>
            {getText('countdowns.repeatLabel')}
          </AppText>
          <SegmentedControl
            label={getText('countdowns.repeatLabel')}
            segments={COUNTDOWN_REPEATS.map((value) => ({
              value,
              label: getText(`countdowns.repeats.${value}`),
            }))}
            selectedValue={draft.repeat}
            onSelect={(repeat) => updateDraft({ repeat })}
          />
        </View>
      </TrackerFormSheet>
      {isPickingDate && (
        <DatePickerSheet
          title={getText('countdowns.dateLabel')}
          value={draft.targetDate}
          onPick={(targetDate) => updateDraft({ targetDate })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
