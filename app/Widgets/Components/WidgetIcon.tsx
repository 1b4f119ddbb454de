import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

/** Path data of Lucide icons. Lucide's components use hooks, which a widget cannot run. */
const ICON_PATHS = {
  plus: 'M5 12h14M12 5v14',
  check: 'M20 6 9 17l-5-5',
  circleCheck: 'M22 12a10 10 0 0 1-20 0a10 10 0 0 1 20 0M9 12l2 2 4-4',
  listChecks: 'M13 5h8M13 12h8M13 19h8M3 17l2 2 4-4M3 7l2 2 4-4',
  hourglass:
    'M5 22h14M5 2h14M17 22v-4.172a2 2 0 0 0-.586-1.414L12 12l-4.414 4.414A2 2 0 0 0 7 17.828V22M7 2v4.172a2 2 0 0 0 .586 1.414L12 12l4.414-4.414A2 2 0 0 0 17 6.172V2',
  flame:
    'M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4',
};

export type WidgetIconName = keyof typeof ICON_PATHS;

interface WidgetIconProps {
  name: WidgetIconName;
  size: number;
  color: string;
  strokeWidth?: number;
}

export function WidgetIcon({ name, size, color, strokeWidth = 2 }: WidgetIconProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
