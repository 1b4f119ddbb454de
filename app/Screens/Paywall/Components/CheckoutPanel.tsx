import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import type { ThemeId } from '@Domain/themeId';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Checkout, type CheckoutNotice, useCheckout } from '../hooks/useCheckout';

const NOTICE_APPEARANCES: Record<CheckoutNotice, { icon: LucideIcon; hueId: ThemeId }> = {
  pending: { icon: Hourglass, hueId: 'blue' },
  timeout: { icon: ClockAlert, hueId: 'amber' },
  notOwned: { icon: SearchX, hueId: 'amber' },
  unreachable: { icon: WifiOff, hueId: 'rose' },
  failed: { icon: CircleAlert, hueId: 'rose' },
};

export function CheckoutPanel(): ReactElement {
  const checkout = useCheckout();
  const { notice, isBusy, lastRequest, sendRequest } = checkout;
  const isRestoring = isBusy && lastRequest === 'restore';
  return (
    <>
      {notice && (
        <Banner
          {...NOTICE_APPEARANCES[notice]}
          title={getText(`pro.notices.${notice}.title`)}
          description={getText(`pro.notices.${notice}.description`)}
          style={styles.notice}
        />
      )}
      <PurchaseButton {...checkout} />
      <Button
        variant="text"
        label={getText(isRestoring ? 'pro.restoring' : 'pro.restore')}
        isBusy={isRestoring}
        disabled={isBusy}
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}

function PurchaseButton({
  localizedPrice,
  lastRequest,
  isBusy,
  notice,
  sendRequest,
}: Checkout): ReactElement {
  if (isBusy && lastRequest !== 'restore') {
    return (
      <Button
        isBusy
        label={getText(lastRequest === 'price' ? 'pro.loadingPrice' : 'pro.purchasing')}
      />
    );
  }
  if (notice === 'pending') {
    return (
      <Button variant="secondary" disabled aria-busy label={getText('pro.awaitingApproval')} />
    );
  }
  if (notice === 'timeout' || notice === 'unreachable') {
    return <Button label={getText('pro.tryAgain')} onPress={() => sendRequest(lastRequest)} />;
  }
  if (localizedPrice === null) {
    return (
      <Button
        label={getText('pro.tryAgain')}
        disabled={isBusy}
        onPress={() => sendRequest('price')}
      />
    );
  }
  return (
    <Button
      label={getText('pro.purchase', { price: localizedPrice })}
      disabled={isBusy}
      onPress={() => sendRequest('purchase')}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 4 } });
