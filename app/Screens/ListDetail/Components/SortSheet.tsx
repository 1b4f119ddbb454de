import { ChoiceSheet } from '@Components/ChoiceSheet';
import { TASK_SORTS, type TaskSort } from '@Domain/taskSort';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Calendar from 'lucide-react-native/icons/calendar';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';

const SORT_ICONS = { manual: Hand, title: ArrowDownAZ, dueDate: Calendar };

interface SortSheetProps {
  selectedSort: TaskSort;
  onSelect: (sort: TaskSort) => void;
  onClose: () => void;
}

export function SortSheet({ selectedSort, onSelect, onClose }: SortSheetProps): ReactElement {
  const { isPro, requirePro } = useProGate();

  function selectSort(sort: TaskSort): void {
    if (sort === 'dueDate') requirePro('dueDates', () => onSelect(sort));
    else onSelect(sort);
  }

  return (
    <ChoiceSheet
      title={getText('listDetail.sort.label')}
      choices={TASK_SORTS.map((sort) => ({
        value: sort,
        label: getText(`listDetail.sort.${sort}`),
        icon: SORT_ICONS[sort],
        hasProBadge: sort === 'dueDate' && !isPro,
      }))}
      selectedValue={selectedSort}
      onSelect={selectSort}
      onClose={onClose}
    />
  );
}
