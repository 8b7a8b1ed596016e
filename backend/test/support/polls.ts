import { randomUUID } from 'node:crypto';
import { createPoll } from '../../services/talks/pollPlanning';

/** Plans a poll through the admin API, and gives it. */
export async function addPoll(server, weekStart, themes = ['A', 'B']) {
  const { status, body } = await (await server.editor()).post('/polls', { weekStart, themes });
  if (status !== 201) throw new Error(body.message);
  return body;
}

export const vote = (server, poll, optionIndex, installationId = randomUUID()) =>
  server.post(`/polls/${poll.id}/votes`, {
    installationId,
    optionId: poll.options[optionIndex].id,
  });

/** Gives each option that many votes, from new installations. */
export const addVotes = (server, poll, counts) =>
  Promise.all(
    counts.flatMap((count, index) =>
      Array.from({ length: count }, () => vote(server, poll, index)),
    ),
  );

/** Moves the clock to that week, and runs its poll with the votes given by theme. */
export async function playWeek(server, weekStart, votesByTheme) {
  server.setTime(`${weekStart}T15:00:00Z`);
  const poll = await createPoll(server.context, { weekStart, themes: Object.keys(votesByTheme) });
  await addVotes(server, poll, Object.values(votesByTheme));
  return poll;
}

export const countsOf = (poll) => poll.options.map(({ votes }) => votes);
