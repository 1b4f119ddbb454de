import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

interface WidgetRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
}

export function WidgetRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
}: WidgetRingProps): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  // A path, not a circle element: SVG renderers differ in where a circle's dashes start.
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;
  const pathData = `M${size / 2} ${strokeWidth / 2}${halfCircle} ${2 * radius}${halfCircle} ${-2 * radius}`;
  const arc = `<path d="${pathData}" stroke="${color}" stroke-linecap="round"
    stroke-dasharray="${progress * circumference} ${circumference}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <g fill="none" stroke-width="${strokeWidth}">
      <path d="${pathData}" stroke="${trackColor}"/>${progress > 0 ? arc : ''}
    </g>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
