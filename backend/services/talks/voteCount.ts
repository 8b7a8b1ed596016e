import { sql } from 'drizzle-orm';
import type { Database } from '../../data/database';
import { optionList } from './storedPolls';

const { placeholder } = sql;

// The options are locked too, because only a locked row is read afresh after waiting for the poll.
const STEPS = {
  open_poll: sql`
    select id from polls
    where id = ${placeholder('pollId')} and week_start = ${placeholder('week')} and not settled
    for no key update`,
  choices: sql`
    select * from poll_options where poll_id = (select id from open_poll)
    for no key update`,
  counted: sql`
    insert into votes (poll_id, installation_id, option_id)
    select choices.poll_id, sent.installation_id, choices.id
    from unnest(${placeholder('installationIds')}::uuid[], ${placeholder('optionIds')}::uuid[])
      as sent (installation_id, option_id)
    join choices on choices.id = sent.option_id
    on conflict (poll_id, installation_id) do nothing
    returning installation_id, option_id`,
  totals: sql`
    select poll_id, id, sequence, theme_id, theme, description,
      votes + (select count(*) from counted where option_id = choices.id) as votes
    from choices`,
  saved: sql`
    update poll_options set votes = totals.votes from totals
    where (poll_options.poll_id, poll_options.id) = (totals.poll_id, totals.id)
      and totals.id in (select option_id from counted)`,
};

const receiptList = sql<string[]>`to_json(array(
  select installation_id || ' ' || option_id from counted
))`;

/**
 * One statement, and so one transaction, that stores a batch of votes and adds them to the counts.
 * It skips repeats and other polls' options, and gives no row unless the poll is open that week.
 */
export const prepareVoteCount = (db: Database) =>
  db
    .with(...Object.entries(STEPS).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      options: optionList,
      receipts: receiptList,
    })
    .from(sql`totals as poll_options`)
    .groupBy(sql`poll_id`)
    .prepare('count_votes');
