import type { Quadrant } from '@Domain/quadrant';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';

export const QUADRANT_STYLES: Record<Quadrant, { hueId: ThemeId; icon: LucideIcon }> = {
  urgentImportant: { hueId: 'rose', icon: Flame },
  important: { hueId: 'blue', icon: Star },
  urgent: { hueId: 'amber', icon: Zap },
  neither: { hueId: 'teal', icon: Coffee },
};

/** A pane is half the screen's width, where larger text would leave one word a line. */
export const PANE_MAX_FONT_SCALE = 1.3;
