import { APP_ICON_SVG } from '@Constants/appIconSvg';
import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

interface AppIconProps {
  size: number;
}

export function AppIcon({ size }: AppIconProps): ReactElement {
  return <SvgXml xml={APP_ICON_SVG} width={size} height={size} aria-hidden />;
}
