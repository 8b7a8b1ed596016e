import type { Course } from '../models/study';

export const isPremium = (premiumUntil: string | null, now: Date) =>
  premiumUntil !== null && Date.parse(premiumUntil) > now.getTime();

export const isLocked = ({ paid }: Pick<Course, 'paid'>, premiumUntil: string | null, now: Date) =>
  paid && !isPremium(premiumUntil, now);
