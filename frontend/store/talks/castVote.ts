import { sendVote, type VoteOutcome } from '../../services/talks/sendVote';
import { CURRENT_POLL } from '../../services/talks/talkSources';
import { revalidate } from '../serverQueries';
import type { AppThunk } from '../store';
import { voteSettled } from './votesSlice';

/** Safe to repeat: the server counts an installation once, and tells which choice it holds. */
export const castVote =
  (pollId: string, optionId: string): AppThunk<Promise<VoteOutcome>> =>
  async (dispatch, _getState, { server, installationId, saveNow }) => {
    const outcome = await sendVote(server, pollId, { installationId, optionId });
    dispatch(voteSettled(outcome));
    // A refusal may mean that a new poll has opened, or that the editor changed the themes.
    const refused = outcome.kind === 'late' || (outcome.kind === 'unconfirmed' && outcome.reason);
    if (refused) void dispatch(revalidate(CURRENT_POLL));
    await saveNow();
    return outcome;
  };
