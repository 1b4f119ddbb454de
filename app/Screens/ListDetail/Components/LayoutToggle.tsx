import { SegmentedControl } from '@Components/SegmentedControl';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import type { ListLayout } from '@Stores/listViewsStore';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

interface LayoutToggleProps {
  layout: ListLayout;
  onChange: (layout: ListLayout) => void;
}

export const LayoutToggle = memo(function LayoutToggle({
  layout,
  onChange,
}: LayoutToggleProps): ReactElement {
  const { isPro, requirePro } = useProGate();

  function selectLayout(selectedLayout: ListLayout): void {
    Keyboard.dismiss();
    if (selectedLayout === 'list') onChange('list');
    else requirePro('quadrantView', () => onChange('quadrants'));
  }

  return (
    <SegmentedControl
      label={getText('listDetail.layout.label')}
      segments={[
        { value: 'list', label: getText('listDetail.layout.list'), icon: List },
        {
          value: 'quadrants',
          label: getText('listDetail.layout.quadrants'),
          icon: LayoutGrid,
          hasProBadge: !isPro,
        },
      ]}
      selectedValue={layout}
      onSelect={selectLayout}
    />
  );
});
