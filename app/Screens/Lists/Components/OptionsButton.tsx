import { IconButton } from '@Components/IconButton';
import { getText } from '@Locales/getText';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';

interface OptionsButtonProps {
  name: string;
  onPress: () => void;
}

export function OptionsButton({ name, onPress }: OptionsButtonProps): ReactElement {
  return (
    <IconButton
      icon={EllipsisVertical}
      label={getText('lists.row.options', { name })}
      variant="plain"
      iconSize={18}
      onPress={onPress}
    />
  );
}
