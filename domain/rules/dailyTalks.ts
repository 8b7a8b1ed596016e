import type { DailyTalk } from '../models/fieldwork';

/** Today's talk or, on a day without one, the latest before it. */
export const talkOfTheDay = (talks: readonly DailyTalk[], today: string): DailyTalk | undefined =>
  talks.filter(({ date }) => date <= today).sort((a, b) => b.date.localeCompare(a.date))[0];

/** For a messenger, which knows neither our "# " subheadings nor our "- " bullets. */
export const talkAsText = ({ title, body }: DailyTalk) =>
  `DDS: ${title}\n\n${body.replace(/^# /gm, '').replace(/^- /gm, '• ')}`;
