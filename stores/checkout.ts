import type { Order } from '@rowan/core/billing/order';
import type { PlacedOrder } from '@rowan/core/billing/subscription';
import { formatPounds } from '@rowan/core/money';
import { create } from 'zustand';
import type { TypedAddress } from '@/components/address/useAddressForm';
import { toast } from '@/components/ui/toast';
import { api } from '@/services/api';
import { ApiError, isRefusal } from '@/services/apiError';
import { services } from '@/services/services';
import { keepInSync, refresh } from '@/services/sync';
import { sealedEntry } from '@/storage/sealed';
import { newId } from '@/utils/newId';
import { onSessionEnd, useSession } from './session';

export type TestChoices = Omit<Order, 'address'>;

/** It is on the disk before any money moves, and stays until the server has answered for it. */
interface Attempt {
  id: string;
  order: Order;
  /** Null until the wallet is known to have approved. */
  paymentRef: string | null;
}

interface Checkout {
  choices: TestChoices | null;
  address: TypedAddress | null;
  /** The server's price for the choices, once it has been asked. */
  quotedGbp: number | null;
  attempt: Attempt | null;
  isOrdering: boolean;
  placed: PlacedOrder | null;
}

const EMPTY: Checkout = {
  choices: null,
  address: null,
  quotedGbp: null,
  attempt: null,
  isOrdering: false,
  placed: null,
};

const WALLET_UNREACHABLE = {
  code: 'wallet_unreachable',
  message: "We didn't hear back from your wallet. Try again: you won't be charged twice.",
};

export const useCheckout = create<Checkout>(() => EMPTY);

const storedAttempt = sealedEntry<Attempt>('payment-attempt', 1);

export function startCheckout(choices: TestChoices): void {
  useCheckout.setState({ choices, quotedGbp: null, placed: null });
}

async function keep(attempt: Attempt | null): Promise<void> {
  await storedAttempt.write(attempt);
  if (useSession.getState().token) useCheckout.setState({ attempt });
}

/** An old copy of the app may hold old prices, and nobody pays a price that they have not seen. */
async function checkPrice(order: Order, shownGbp: number): Promise<void> {
  const { priceGbp } = await services().billing.quote(order);
  if (priceGbp === shownGbp) return;
  useCheckout.setState({ quotedGbp: priceGbp });
  const message = `The price is now ${formatPounds(priceGbp)}. Check the total before you pay.`;
  throw new ApiError({ code: 'price_changed', message });
}

async function pay(order: Order, priceGbp: number): Promise<Attempt> {
  await checkPrice(order, priceGbp);
  const id = useCheckout.getState().attempt?.id ?? newId();
  await keep({ id, order, paymentRef: null });

  const outcome = await services()
    .billing.pay({ ...order, priceGbp, attemptId: id })
    .catch(() => Promise.reject(new ApiError(WALLET_UNREACHABLE)));
  if ('declined' in outcome) {
    await keep(null);
    throw new ApiError({
      code: 'payment_declined',
      message: `${outcome.reason} You haven't been charged.`,
    });
  }
  const paid = { id, order, paymentRef: outcome.paymentRef };
  await keep(paid);
  return paid;
}

async function submit({ id, order, paymentRef }: Attempt): Promise<void> {
  try {
    const placed = await api.post<PlacedOrder>('/orders', { ...order, paymentRef });
    await Promise.all([storedAttempt.write(null), refresh()]);
    if (useSession.getState().token) useCheckout.setState({ ...EMPTY, placed });
  } catch (error) {
    // Bad input leaves the payment unspent. Any other refusal has declined or refunded it.
    if (isRefusal(error)) await keep(error.status === 400 ? { id, order, paymentRef: null } : null);
    throw error;
  }
}

async function whileOrdering(work: () => Promise<void>): Promise<void> {
  if (useCheckout.getState().isOrdering) return;
  useCheckout.setState({ isOrdering: true });
  await work().finally(() => useCheckout.setState({ isOrdering: false }));
}

/** Pays and orders. If an order is already paid for, it finishes that one instead. */
export function placeOrder(order: Order, shownGbp: number): Promise<void> {
  return whileOrdering(async () => {
    const { attempt } = useCheckout.getState();
    await submit(attempt?.paymentRef ? attempt : await pay(order, shownGbp));
  });
}

async function restore(): Promise<void> {
  const attempt = await storedAttempt.read();
  if (attempt)
    useCheckout.setState({ attempt, choices: attempt.order, address: attempt.order.address });
}

/** Runs with each refresh, so a paid order is finished as soon as the server can be reached. */
async function finishPaidOrder(): Promise<void> {
  const { attempt } = useCheckout.getState();
  if (!attempt?.paymentRef) return;
  await whileOrdering(() =>
    submit(attempt).then(
      () => toast('Your order went through.'),
      (error) => void (isRefusal(error) && toast(error.message, 'caution')),
    ),
  );
}

keepInSync({ isLarge: false, restore, catchUp: (versions) => versions.then(finishPaidOrder) });
onSessionEnd(() => useCheckout.setState(EMPTY));
