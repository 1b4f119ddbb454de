import { ExtensionStorage } from '@bacons/apple-targets';
import { APP_GROUP_ID, WIDGET_NAMES } from '@Constants/appConfig';
import { toCalendarDate } from '@Domain/calendarDate';
import { EMPTY_WIDGET_SNAPSHOT, type WidgetSnapshot } from '@Domain/widgetSnapshot';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { renderWidget } from '@Widgets/renderWidget';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import type { WidgetPublisher } from './widgetPublisher';

/**
 * targets/widgets/Snapshot.swift reads the same key. Raise its version when the snapshot's shape
 * changes: after an update, widgets draw before the app has published again.
 */
const SNAPSHOT_KEY = 'widgetSnapshot.v1';

function parseSnapshot(json: string | null): WidgetSnapshot {
  return json ? (JSON.parse(json) as WidgetSnapshot) : EMPTY_WIDGET_SNAPSHOT;
}

function createIosWidgetPublisher(): WidgetPublisher {
  const appGroupStorage = new ExtensionStorage(APP_GROUP_ID);
  return {
    readSnapshot: () => parseSnapshot(appGroupStorage.get(SNAPSHOT_KEY)),
    publishSnapshot: async (snapshot) => {
      appGroupStorage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}

function createAndroidWidgetPublisher(keyValueStore: KeyValueStore): WidgetPublisher {
  const readSnapshot = (): WidgetSnapshot => parseSnapshot(keyValueStore.getItem(SNAPSHOT_KEY));

  // Reads the snapshot when it draws, so a slow update cannot draw over a later one.
  function redrawWidget(widgetName: string): Promise<void> {
    return requestWidgetUpdate({
      widgetName,
      renderWidget: (info) => renderWidget(info, readSnapshot(), toCalendarDate(new Date())),
    });
  }

  return {
    readSnapshot,
    publishSnapshot: async (snapshot) => {
      keyValueStore.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await Promise.all(WIDGET_NAMES.map(redrawWidget));
    },
  };
}

export function createDeviceWidgetPublisher(keyValueStore: KeyValueStore): WidgetPublisher {
  return Platform.OS === 'ios'
    ? createIosWidgetPublisher()
    : createAndroidWidgetPublisher(keyValueStore);
}
