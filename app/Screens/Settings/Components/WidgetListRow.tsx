import { ListPickerSheet } from '@Components/ListPickerSheet';
import { Row } from '@Components/Row';
import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { getText } from '@Locales/getText';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { TabScreenProps } from '@Routes/routeParams';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

type SettingsScreenProps = TabScreenProps<'Settings'>;

export function WidgetListRow(): ReactElement {
  const { widgets, messages } = useStores();
  const listEntry = useStore(widgets, (state) => state.listEntry);
  // The picker's state is a route parameter, so that a tap on the widget can open it.
  const { params } = useRoute<SettingsScreenProps['route']>();
  const navigation = useNavigation<SettingsScreenProps['navigation']>();

  function pickList(entry: ListEntry): void {
    messages.reportFailure(getText('widgets.chooseFailed'), widgets.chooseList(entry));
  }

  return (
    <>
      <Row
        icon={LayoutDashboard}
        label={getText('widgets.listSetting')}
        value={listEntry?.name ?? getText('widgets.listSettingNone')}
        description={listEntry?.isLocked ? getText('widgets.listSettingLocked') : undefined}
        hasChevron
        onPress={() => navigation.setParams({ isWidgetPickerOpen: true })}
      />
      {params?.isWidgetPickerOpen && (
        <ListPickerSheet
          title={getText('widgets.listSetting')}
          selectedKey={listEntry?.key}
          onPick={pickList}
          onClose={() => navigation.setParams({ isWidgetPickerOpen: false })}
        />
      )}
    </>
  );
}
