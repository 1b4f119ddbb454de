import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { Habit } from '@Domain/habit';
import { useTrackerColor } from './useTrackerColor';

const MET_FILL_OPACITY = 0.16;
const PARTIAL_FILL_OPACITY = 0.06;

interface DayColors {
  fillColor: string;
  textColor: string;
}

/** Returns the function that colors a day cell of `habit` by its check-in count. */
export function useCheckinColors(habit: Habit): (checkinCount: number) => DayColors {
  const { textSecondary } = useTheme().colors;
  const { foreground } = useTrackerColor(habit);
  const metColors = {
    fillColor: applyOpacity(foreground, MET_FILL_OPACITY),
    textColor: foreground,
  };
  const partialFillColor = applyOpacity(foreground, PARTIAL_FILL_OPACITY);

  return (checkinCount) => {
    if (checkinCount >= habit.targetPerDay) return metColors;
    return {
      fillColor: checkinCount > 0 ? partialFillColor : 'transparent',
      textColor: textSecondary,
    };
  };
}
