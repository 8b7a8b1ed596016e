import { isPremium } from '@prumo/domain/rules/premium';
import type { Plan } from '../../services/billing';
import { queries } from '../queries';
import type { AppThunk } from '../store';
import { receiptsRead } from './premiumSlice';

export type StoreOutcome =
  | 'purchased'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'unavailable';

export type StoreRequest = AppThunk<Promise<StoreOutcome>>;

export const { usePlansQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    plans: build.query<readonly Plan[], void>({
      query:
        () =>
        async ({ billing }) => [...((await billing?.getPlans()) ?? [])],
    }),
  }),
});

export const buyPlan =
  (planId: string): StoreRequest =>
  async (dispatch, _getState, { billing, saveNow }) => {
    if (!billing) return 'unavailable';
    const outcome = await billing.buy(planId).catch(() => 'purchaseFailed' as const);
    if (outcome === 'purchased') {
      dispatch(receiptsRead(billing.premiumUntil));
      await saveNow();
    }
    return outcome;
  };

export const restorePurchases =
  (): StoreRequest =>
  async (dispatch, _getState, { billing, saveNow }) => {
    if (!billing) return 'unavailable';
    try {
      await billing.restore();
    } catch {
      return 'restoreFailed';
    }
    dispatch(receiptsRead(billing.premiumUntil));
    await saveNow();
    return isPremium(billing.premiumUntil, new Date()) ? 'restored' : 'nothingToRestore';
  };

/**
 * Takes a later end from the app store, which renews a subscription unasked. An earlier one is
 * ignored, since the app store may not have read its receipts yet.
 */
export const acceptRenewal =
  (): AppThunk =>
  (dispatch, getState, { billing }) => {
    const savedEnd = new Date(getState().premium.premiumUntil ?? 0);
    if (billing && isPremium(billing.premiumUntil, savedEnd)) {
      dispatch(receiptsRead(billing.premiumUntil));
    }
  };
