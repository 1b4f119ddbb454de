import { BackButton } from '@Components/BackButton';
import { IconButton } from '@Components/IconButton';
import { ListMenu } from '@Components/ListMenu';
import { LockSheet } from '@Components/LockSheet';
import { Row } from '@Components/Row';
import { ScreenHeader } from '@Components/ScreenHeader';
import type { ListKey } from '@Domain/list';
import { THEME_IDS } from '@Domain/themeId';
import { useProGate } from '@Hooks/useProGate';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { getText } from '@Locales/getText';
import type { ListView } from '@Stores/listViewsStore';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement, useState } from 'react';
import { ListThemeSheet } from './ListThemeSheet';
import { SortSheet } from './SortSheet';

interface ListHeaderProps {
  listKey: ListKey;
  name: string;
  isLocked: boolean;
  storedTheme: string;
  view: ListView;
  onViewChange: (changes: Partial<ListView>) => void;
  onReorder: () => void;
}

/** The screen header and the sheets that its menu button opens. */
export const ListHeader = memo(function ListHeader({
  listKey,
  name,
  isLocked,
  storedTheme,
  view,
  onViewChange,
  onReorder,
}: ListHeaderProps): ReactElement {
  const { isPro, requirePro } = useProGate();
  const returnToLists = useReturnToLists();
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | 'theme' | 'lock' | null>(null);
  const themeId = THEME_IDS.find((id) => id === storedTheme) ?? null;
  const closeSheet = (): void => setOpenSheet(null);

  function startReordering(): void {
    closeSheet();
    onReorder();
  }

  return (
    <>
      <ScreenHeader
        title={name}
        leading={<BackButton />}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={getText('listDetail.menu')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      {openSheet === 'menu' && (
        <ListMenu listKey={listKey} onClose={closeSheet} onDeleted={returnToLists}>
          <Row
            icon={ArrowDownWideNarrow}
            label={getText('listDetail.sort.label')}
            value={getText(`listDetail.sort.${view.sort}`)}
            hasChevron
            onPress={() => setOpenSheet('sort')}
          />
          <Row
            icon={ArrowUpDown}
            label={getText('listDetail.reorder.title')}
            onPress={startReordering}
          />
          <Row
            icon={Palette}
            label={getText('listDetail.theme.title')}
            value={getText(themeId ? `common.colors.${themeId}` : 'listDetail.theme.appTheme')}
            hasChevron
            onPress={() => setOpenSheet('theme')}
          />
          <Row
            icon={isLocked ? LockOpen : Lock}
            label={getText(isLocked ? 'listDetail.unlock' : 'listDetail.lock')}
            hasProBadge={!isPro}
            onPress={() => requirePro('listLock', () => setOpenSheet('lock'))}
          />
        </ListMenu>
      )}
      {openSheet === 'sort' && (
        <SortSheet
          selectedSort={view.sort}
          onSelect={(sort) => onViewChange({ sort })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <ListThemeSheet listKey={listKey} selectedId={themeId} onClose={closeSheet} />
      )}
      {openSheet === 'lock' && <LockSheet listKey={listKey} onClose={closeSheet} />}
    </>
  );
});
