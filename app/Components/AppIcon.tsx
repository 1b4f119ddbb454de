import { buildRoundedIconSvg } from '@Constants/appIconSvg';
import { type ReactElement, useId } from 'react';
import { SvgXml } from 'react-native-svg';

interface AppIconProps {
  size: number;
}

export function AppIcon({ size }: AppIconProps): ReactElement {
  const gradientId = useId();
  return <SvgXml xml={buildRoundedIconSvg(gradientId)} width={size} height={size} aria-hidden />;
}
