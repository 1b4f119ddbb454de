import { Banner } from '@Components/Banner';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';

export function ReorderBanner({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <Banner
      icon={ArrowUpDown}
      hueId={useTheme().id}
      title={getText('listDetail.reorder.title')}
      description={getText('listDetail.reorder.hint')}
      action={{ label: getText('common.done'), onPress: onDone }}
    />
  );
}
