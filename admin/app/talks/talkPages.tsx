import { PageStack } from '../PageStack';
import { PollPage } from './PollPage';
import { PollsPage } from './PollsPage';
import { TalkPage } from './TalkPage';
import { TalksPage } from './TalksPage';

export const talkPages = (
  <>
    <PageStack.Screen name="Polls" component={PollsPage} />
    <PageStack.Screen name="Poll" component={PollPage} />
    <PageStack.Screen name="Talks" component={TalksPage} />
    <PageStack.Screen name="Talk" component={TalkPage} />
  </>
);
