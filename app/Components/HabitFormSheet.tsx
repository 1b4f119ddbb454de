import { useStores } from '@Contexts/StoresContext';
import { type Habit, type HabitDraft, MAX_TARGET_PER_DAY, MIN_TARGET_PER_DAY } from '@Domain/habit';
import { findTitleProblem, MAX_NAME_LENGTH } from '@Domain/title';
import { findLeastUsedColor } from '@Domain/tracker';
import { useDraft } from '@Hooks/useDraft';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeTitleProblem } from '@Locales/describeTitleProblem';
import { getText } from '@Locales/getText';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Row } from './Row';
import { Stepper } from './Stepper';
import { TrackerFormSheet } from './TrackerFormSheet';

interface HabitFormSheetProps {
  /** The habit to edit. Without it, the form adds one. */
  habit?: Habit;
  onClose: () => void;
}

export function HabitFormSheet({ habit, onClose }: HabitFormSheetProps): ReactElement {
  const { habits } = useStores();
  const defaultColor = useStore(habits, (state) => findLeastUsedColor(state.habits));
  const { hueId } = useTrackerColor(habit ?? { color: defaultColor });
  const { draft, hasChanges, updateDraft } = useDraft<HabitDraft>({
    name: habit?.name ?? '',
    targetPerDay: habit?.targetPerDay ?? MIN_TARGET_PER_DAY,
    reminderTime: habit?.reminderTime ?? null,
    color: hueId,
  });

  function saveHabit(): void {
    if (habit) habits.editHabit(habit.id, draft);
    else habits.addHabit(draft);
  }

  return (
    <TrackerFormSheet
      title={getText(habit ? 'habits.editTitle' : 'habits.add')}
      draft={draft}
      hasChanges={hasChanges}
      textField={{
        label: getText('habits.nameLabel'),
        placeholder: getText('habits.namePlaceholder'),
        initialValue: draft.name,
        error: describeTitleProblem(findTitleProblem(draft.name, MAX_NAME_LENGTH), 'name'),
        onChangeText: (name) => updateDraft({ name }),
      }}
      firstRow={
        <Row
          icon={Target}
          label={getText('habits.targetLabel')}
          description={getText('habits.target', { count: draft.targetPerDay })}
          trailing={
            <Stepper
              value={draft.targetPerDay}
              minValue={MIN_TARGET_PER_DAY}
              maxValue={MAX_TARGET_PER_DAY}
              decrementLabel={getText('habits.decreaseTarget')}
              incrementLabel={getText('habits.increaseTarget')}
              onChange={(targetPerDay) => updateDraft({ targetPerDay })}
            />
          }
        />
      }
      onChange={updateDraft}
      onSave={saveHabit}
      onClose={onClose}
    />
  );
}
