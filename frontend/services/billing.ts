export interface Billing {
  premiumUntil: string | null;
}
