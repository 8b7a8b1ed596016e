import type { AgendaTalk } from '@prumo/domain/rules/talkAgenda';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { useAddToCalendar } from '../../../hooks/talks/useAddToCalendar';
import { useOutsideApps } from '../../../hooks/useOutsideApps';

interface TalkActionsBarProps {
  talk: AgendaTalk;
}

/** What can be done with a talk in its present state, if anything. */
export function TalkActionsBar({ talk }: TalkActionsBarProps) {
  const { openLink } = useOutsideApps();
  const addToCalendar = useAddToCalendar();
  const { status, link, startsAt } = talk;

  if (status === 'scheduled' && startsAt) {
    return (
      <BottomBar>
        <ButtonRow>
          {link && (
            <Button
              variant="outlined"
              label="Abrir link"
              spokenLabel="Abrir link da transmissão"
              onPress={() => openLink(link)}
            />
          )}
          <Button
            icon="calendar-plus"
            label="Adicionar à agenda"
            onPress={() => addToCalendar({ ...talk, startsAt })}
          />
        </ButtonRow>
      </BottomBar>
    );
  }
  if (!link) return null;
  return (
    <BottomBar>
      <Button
        icon="play"
        label={status === 'live' ? 'Assistir ao vivo' : 'Assistir à gravação'}
        onPress={() => openLink(link)}
      />
    </BottomBar>
  );
}
