import { RootStack } from '../RootStack';
import { PollScreen } from './PollScreen';
import { RaceScreen } from './RaceScreen';
import { TalkScreen } from './TalkScreen';
import { TalksScreen } from './TalksScreen';

// These screens link to each other in circles, so they navigate with `pop` to keep the way back short.
export const talkScreens = (
  <RootStack.Group screenOptions={{ title: 'Palestra do mês' }}>
    <RootStack.Screen name="Poll" component={PollScreen} />
    <RootStack.Screen name="Race" component={RaceScreen} />
    <RootStack.Screen name="Talks" component={TalksScreen} />
    <RootStack.Screen name="Talk" component={TalkScreen} />
  </RootStack.Group>
);
