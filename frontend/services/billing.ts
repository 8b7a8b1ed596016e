export interface Plan {
  id: string;
  period: 'monthly' | 'annual';
  /** As the store words it, with its currency. */
  price: string;
}

/** The app store's own billing. Each call rejects when the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(planId: string): Promise<'purchased' | 'cancelled'>;
  /** Reads the store's receipts again. */
  restore(): Promise<void>;
  /** The instant (ISO 8601) at which the receipts seen so far run out, or null without any. */
  readonly premiumUntil: string | null;
}
