import { Chip } from '@Components/Chip';
import { applyOpacity } from '@Constants/theme';
import type { CountdownRepeat } from '@Domain/countdown';
import { getText } from '@Locales/getText';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

interface RepeatBadgeProps {
  repeat: CountdownRepeat;
  textColor: string;
  /** Drawn translucent. */
  fillColor: string;
}

export function RepeatBadge({ repeat, textColor, fillColor }: RepeatBadgeProps): ReactNode {
  if (repeat === 'none') return null;
  return (
    <Chip
      icon={Repeat}
      label={getText(`countdowns.repeats.${repeat}`)}
      hue={{ foreground: textColor, tint: applyOpacity(fillColor, 0.6) }}
    />
  );
}
