import { useStores } from '@Contexts/StoresContext';
import type { BillingFailure } from '@Stores/proStore';
import { useCallback, useEffect, useState } from 'react';

type CheckoutRequest = 'price' | 'purchase' | 'restore';
export type CheckoutNotice = BillingFailure | 'pending' | 'failed' | 'notOwned';

interface RequestState {
  lastRequest: CheckoutRequest;
  isBusy: boolean;
  /** The outcome of `lastRequest`, when the user needs to be told about it. */
  notice: CheckoutNotice | null;
}

export interface Checkout extends RequestState {
  localizedPrice: string | null;
  sendRequest: (request: CheckoutRequest) => void;
}

/** Loads the price on mount, then runs one store request at a time. */
export function useCheckout(): Checkout {
  const { pro } = useStores();
  const [localizedPrice, setLocalizedPrice] = useState<string | null>(null);
  const [state, setState] = useState<RequestState>({
    lastRequest: 'price',
    isBusy: true,
    notice: null,
  });

  const finishRequest = useCallback((notice: CheckoutNotice | null) => {
    setState((previousState) => ({ ...previousState, isBusy: false, notice }));
  }, []);

  const loadPrice = useCallback(() => {
    void pro.loadProduct().then((result) => {
      const hasFailed = typeof result === 'string';
      if (!hasFailed) setLocalizedPrice(result.localizedPrice);
      finishRequest(hasFailed ? result : null);
    });
  }, [finishRequest, pro]);

  async function purchasePro(): Promise<void> {
    const outcome = await pro.purchasePro();
    finishRequest(outcome === 'purchased' || outcome === 'cancelled' ? null : outcome);
  }

  async function restorePurchase(): Promise<void> {
    const outcome = await pro.restorePurchase();
    finishRequest(outcome === 'restored' || outcome === 'cancelled' ? null : outcome);
  }

  function sendRequest(request: CheckoutRequest): void {
    setState({ lastRequest: request, isBusy: true, notice: null });
    if (request === 'price') loadPrice();
    else if (request === 'purchase') void purchasePro();
    else void restorePurchase();
  }

  useEffect(loadPrice, [loadPrice]);

  return { ...state, localizedPrice, sendRequest };
}
