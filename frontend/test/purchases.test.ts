import { acceptRenewal, buyPlan, restorePurchases } from '../store/study/purchases';
import { launch } from './support/launch';

const PAID_UNTIL = '2199-01-01T00:00:00-03:00';
const RENEWED_UNTIL = '2199-02-01T03:00:00.000Z';

const storeDown = () => Promise.reject(new Error('The store is down.'));
const premiumUntil = (store) => store.getState().premium.premiumUntil;

/** Buys a plan, and relaunches at once with another Billing. */
async function launchSubscribed(billing) {
  const store = await launch({
    billing: { buy: async () => 'purchased', premiumUntil: PAID_UNTIL },
  });
  await store.dispatch(buyPlan('monthly'));
  return launch({ billing });
}

test.each([
  ['cancelled', buyPlan('annual'), { buy: async () => 'cancelled', premiumUntil: null }],
  ['purchaseFailed', buyPlan('annual'), { buy: storeDown, premiumUntil: null }],
  ['restoreFailed', restorePurchases(), { restore: storeDown, premiumUntil: null }],
  ['unavailable', restorePurchases(), undefined],
])('the outcome %s changes nothing', async (outcome, request, billing) => {
  const store = await launchSubscribed(billing);
  expect(await store.dispatch(request)).toBe(outcome);
  expect(premiumUntil(store)).toBe(PAID_UNTIL);
});

test('Premium outlives a relaunch however the store spells its end', async () => {
  const billing = { buy: async () => 'purchased', premiumUntil: '2199-01-01T00:00:00-0300' };
  await (await launch({ billing })).dispatch(buyPlan('monthly'));
  expect(premiumUntil(await launch())).toBe(billing.premiumUntil);
});

test('a restore that finds no receipt, as after a refund, ends Premium', async () => {
  const store = await launchSubscribed({ restore: async () => {}, premiumUntil: null });
  expect(await store.dispatch(restorePurchases())).toBe('nothingToRestore');
  expect(premiumUntil(store)).toBeNull();
});

test.each([
  [RENEWED_UNTIL, RENEWED_UNTIL],
  ['2020-01-01T00:00:00Z', PAID_UNTIL],
  [null, PAID_UNTIL],
])('unasked, a store that says %s leaves Premium until %s', async (said, kept) => {
  const store = await launchSubscribed({ premiumUntil: said });
  store.dispatch(acceptRenewal());
  expect(premiumUntil(store)).toBe(kept);
});
