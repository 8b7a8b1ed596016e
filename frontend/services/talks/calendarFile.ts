import { type AgendaTalk, talkInvitation } from '@prumo/domain/rules/talkAgenda';
import { talkEndsAt } from '@prumo/domain/rules/talkState';
import ICAL from 'ical.js';
import { FOLDERS } from '../fileStore';
import type { Services } from '../services';

export type DatedTalk = AgendaTalk & { startsAt: string };

const REMINDER = '-PT15M';

// A line holds 75 bytes, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

// ical.js escapes only \n, while calendars also end a line at \r and refuse other control codes.
const asText = (text: string) =>
  text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\n -~\u00a0-\uffff]/g, ' ');

const inUtc = (instant: Date) => ICAL.Time.fromJSDate(instant, true);

function component(name: string, properties: object, child?: ICAL.Component) {
  const made = new ICAL.Component(name);
  for (const [property, value] of Object.entries(properties)) {
    if (value)
      made.addPropertyWithValue(property, typeof value === 'string' ? asText(value) : value);
  }
  if (child) made.addSubcomponent(child);
  return made;
}

/** The talk as an iCalendar event. Its UID is stable, so adding it twice makes one event. */
export function calendarText(talk: DatedTalk, now: Date): string {
  const summary = `Palestra do Prumo: ${talk.theme}`;
  const alarm = {
    action: 'DISPLAY',
    description: summary,
    trigger: ICAL.Duration.fromString(REMINDER),
  };
  const details = {
    uid: talk.id,
    dtstamp: inUtc(now),
    dtstart: inUtc(new Date(talk.startsAt)),
    dtend: inUtc(talkEndsAt(talk.startsAt, talk.durationMinutes)),
    summary,
    description: talkInvitation(talk),
    location: talk.streamUrl,
  };
  const event = component('vevent', details, component('valarm', alarm));
  return `${component('vcalendar', { version: '2.0', prodid: '-//Prumo//Palestras//PT' }, event)}\r\n`;
}

/** Hands the talk to the phone's calendar as an .ics file. */
export async function openInCalendar({ files, sharing }: Services, talk: DatedTalk) {
  const path = `${FOLDERS.shared}/palestra-${talk.month}.ics`;
  await files.writeText(path, calendarText(talk, new Date()));
  await sharing.openFile(path, 'calendar');
}
