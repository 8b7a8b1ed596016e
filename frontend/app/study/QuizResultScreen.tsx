import { finishedLabel, scoreLabel, scorePercent } from '@prumo/domain/rules/quiz';
import { countOf } from '@prumo/domain/rules/text';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAttempt } from '../../store/study/attemptsSlice';

export function QuizResultScreen({ route: { params }, navigation }: ScreenProps<'QuizResult'>) {
  const attempt = useAppSelector((state) => selectAttempt(state, params.attemptId));
  if (!attempt) return null;
  const missed = new Set(attempt.mistakes.map(({ question }) => question.id));
  return (
    <>
      <Page>
        <PageTitle title="Resultado" subtitle={`Quiz concluído em ${finishedLabel(attempt)}.`} />
        <HeroCard label="Acertos">
          <Row wrap gap="lg">
            <AppText variant="figure" color="onBrand">
              {scoreLabel(attempt)}
            </AppText>
            <AppText
              variant="title"
              color="onBrand"
            >{`${scorePercent(attempt)}% de acerto`}</AppText>
          </Row>
        </HeroCard>
        <Fieldset legend="Questão por questão">
          <Row wrap gap="sm">
            {attempt.questionIds.map((id, index) =>
              missed.has(id) ? (
                <StatusChip key={id} icon="close" tone="error" label={`${index + 1}. Errada`} />
              ) : (
                <StatusChip key={id} icon="check" tone="success" label={`${index + 1}. Certa`} />
              ),
            )}
          </Row>
        </Fieldset>
        {missed.size === 0 && (
          <Notice tone="success" message="Você acertou tudo. Não há erros para revisar." />
        )}
      </Page>
      <BottomBar>
        <ButtonRow>
          <Button
            variant={missed.size > 0 ? 'outlined' : 'filled'}
            label="Novo quiz"
            onPress={navigation.goBack}
          />
          {missed.size > 0 && (
            <Button
              label={`Revisar ${countOf(missed.size, 'erro', 'erros')}`}
              onPress={() => navigation.navigate('QuizReview', params)}
            />
          )}
        </ButtonRow>
      </BottomBar>
    </>
  );
}
