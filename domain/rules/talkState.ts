import type { Talk } from '../models/talk';

type Booking = Pick<Talk, 'startsAt' | 'durationMinutes' | 'streamUrl' | 'recordingUrl'>;

export const talkEndsAt = (startsAt: string, durationMinutes: number) =>
  new Date(Date.parse(startsAt) + durationMinutes * 60_000);

/** Where a talk stands at that instant, and the link to offer then. */
export function talkStateAt(talk: Booking, now: Date): Pick<Talk, 'status' | 'link'> {
  const { startsAt, durationMinutes, streamUrl, recordingUrl } = talk;
  if (!startsAt) return { status: 'unscheduled', link: null };
  if (now < new Date(startsAt)) return { status: 'scheduled', link: streamUrl };
  if (now < talkEndsAt(startsAt, durationMinutes)) return { status: 'live', link: streamUrl };
  return { status: recordingUrl ? 'recorded' : 'awaiting_recording', link: recordingUrl };
}
