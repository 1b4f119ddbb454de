import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { ThemeSwatches } from '@Components/ThemeSwatches';
import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { isPremiumTheme, type ThemeId } from '@Domain/themeId';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

interface ListThemeSheetProps {
  listKey: ListKey;
  /** Null when the list uses the app's theme. */
  selectedId: ThemeId | null;
  onClose: () => void;
}

export function ListThemeSheet({
  listKey,
  selectedId,
  onClose,
}: ListThemeSheetProps): ReactElement {
  const { documents, messages } = useStores();
  const { isPro, requirePro } = useProGate();
  const title = getText('listDetail.theme.title');

  function saveTheme(theme: ThemeId | ''): void {
    messages.reportFailure(
      getText('listDetail.messages.editFailed'),
      documents.editList(listKey, (list) => (list.theme === theme ? list : { ...list, theme })),
    );
  }

  function selectTheme(themeId: ThemeId): void {
    if (isPremiumTheme(themeId)) requirePro('premiumThemes', () => saveTheme(themeId));
    else saveTheme(themeId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ThemeSwatches
        label={title}
        selectedId={selectedId}
        hasProBadges={!isPro}
        onSelect={selectTheme}
      />
      <RowGroup>
        <Row
          icon={Smartphone}
          label={getText('listDetail.theme.appTheme')}
          isSelected={selectedId === null}
          onPress={() => saveTheme('')}
        />
      </RowGroup>
    </Sheet>
  );
}
