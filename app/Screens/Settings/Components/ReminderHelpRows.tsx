import { ConfirmSheet } from '@Components/ConfirmSheet';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { DeliveryRestriction } from '@Services/Notifier/notifier';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

const ICONS = { inexactAlarms: AlarmClock, batteryOptimization: BatteryWarning };

/** A RowGroup with one row per Android setting that can delay reminders, or nothing. */
export function ReminderHelpRows(): ReactNode {
  const { notifier } = useServices();
  const { messages, reminders, settings } = useStores();
  const isPro = useStore(settings, (state) => state.pro);
  const restrictions = useStore(reminders, (state) => state.restrictions);
  const [selectedRestriction, setSelectedRestriction] = useState<DeliveryRestriction | null>(null);
  if (!isPro || restrictions.length === 0) return null;

  function openSystemSettings(restriction: DeliveryRestriction): void {
    messages.reportFailure(
      getText('reminders.openSettingsFailed'),
      notifier.openRestrictionSettings(restriction),
    );
  }

  return (
    <RowGroup>
      {restrictions.map((restriction) => (
        <Row
          key={restriction}
          icon={ICONS[restriction]}
          label={getText(`reminders.help.${restriction}.title`)}
          description={getText('reminders.help.rowDescription')}
          hasChevron
          onPress={() => setSelectedRestriction(restriction)}
        />
      ))}
      {selectedRestriction && (
        <ConfirmSheet
          title={getText(`reminders.help.${selectedRestriction}.title`)}
          description={getText(`reminders.help.${selectedRestriction}.description`)}
          confirmLabel={getText('reminders.help.openSettings')}
          cancelLabel={getText('reminders.help.dismiss')}
          onConfirm={() => openSystemSettings(selectedRestriction)}
          onClose={() => setSelectedRestriction(null)}
        />
      )}
    </RowGroup>
  );
}
