import { DAY_MS } from '@prumo/domain/rules/dates';
import type { Billing, Plan } from '@prumo/frontend/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { askForPayment } from './paymentSheet';

// The app keeps its state in files, so the receipt outlives that state as a store's does.
const RECEIPT_KEY = 'local-store-receipt';

const DAYS = { monthly: 30, annual: 365 };

const PLANS: Plan[] = [
  { id: 'sample.monthly', period: 'monthly', price: 'R$ 9,90 (exemplo)' },
  { id: 'sample.annual', period: 'annual', price: 'R$ 99,00 (exemplo)' },
];

/** A store's test environment. It knows of an earlier purchase only once asked to restore. */
export function createLocalBilling(pay = askForPayment): Billing {
  let premiumUntil: string | null = null;
  return {
    get premiumUntil() {
      return premiumUntil;
    },

    getPlans: async () => PLANS,

    async buy(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`The local store sells no ${planId}.`);
      const payment = await pay();
      if (payment === 'cancel') return 'cancelled';
      if (payment === 'failure') throw new Error('The local store refused the payment.');
      const paidUntil = new Date(Date.now() + DAYS[plan.period] * DAY_MS).toISOString();
      await AsyncStorage.setItem(RECEIPT_KEY, paidUntil);
      premiumUntil = paidUntil;
      return 'purchased';
    },

    async restore() {
      premiumUntil = await AsyncStorage.getItem(RECEIPT_KEY);
    },
  };
}
