import { deliveriesSlice, deliveriesStateSchema } from '../fieldwork/deliveriesSlice';
import { nrsSlice, nrsStateSchema } from '../nrs/nrsSlice';
import { attemptsSlice, attemptsStateSchema } from '../study/attemptsSlice';
import { booksSlice, booksStateSchema } from '../study/booksSlice';
import { premiumSlice, premiumStateSchema } from '../study/premiumSlice';
import { votesSlice, votesStateSchema } from '../talks/votesSlice';

/** The slices that outlive a launch, besides the audits. Each is one file, checked on load. */
export const savedReducers = {
  votes: votesSlice.reducer,
  nrs: nrsSlice.reducer,
  attempts: attemptsSlice.reducer,
  premium: premiumSlice.reducer,
  books: booksSlice.reducer,
  deliveries: deliveriesSlice.reducer,
};

export const savedSchemas = {
  votes: votesStateSchema,
  nrs: nrsStateSchema,
  attempts: attemptsStateSchema,
  premium: premiumStateSchema,
  books: booksStateSchema,
  deliveries: deliveriesStateSchema,
} satisfies Record<keyof typeof savedReducers, unknown>;
