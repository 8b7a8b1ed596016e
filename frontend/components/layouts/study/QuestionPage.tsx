import type { Question } from '@prumo/domain/models/study';
import { optionLabel, optionLetter } from '@prumo/domain/rules/quiz';
import { Card } from '@prumo/ui/cards/Card';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { useAnnouncement } from '@prumo/ui/feedback/useAnnouncement';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { QuestionStem } from '../../cards/study/QuestionStem';

const RIGHT = {
  caption: 'Resposta correta',
  verdict: { icon: 'check-circle', tone: 'success' },
} as const;
const WRONG = {
  caption: 'Sua resposta',
  verdict: { icon: 'close-circle', tone: 'error' },
} as const;

interface FeedbackProps {
  question: Question;
  right: boolean;
  onPlaced: (y: number) => void;
}

function Feedback({ question: { correctIndex, explanation }, right, onPlaced }: FeedbackProps) {
  const { tone } = (right ? RIGHT : WRONG).verdict;
  const verdict = right
    ? 'Você acertou!'
    : `Você errou. A correta é a ${optionLetter(correctIndex)}.`;
  useAnnouncement(verdict);
  return (
    <Card fill={`${tone}Container`} onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}>
      <AppText variant="title" color={tone}>
        {verdict}
      </AppText>
      {explanation ? <AppText variant="reading">{explanation}</AppText> : null}
    </Card>
  );
}

interface QuestionPageProps {
  title: string;
  question: Question;
  answer: number | undefined;
  onAnswer: (option: number) => void;
}

export function QuestionPage({ title, question, answer, onAnswer }: QuestionPageProps) {
  const { board, exam, year, options, correctIndex } = question;
  const page = useRef<ScrollView>(null);
  const answered = answer !== undefined;

  function judgementOf(option: number) {
    if (answered && option === correctIndex) return RIGHT;
    return option === answer ? WRONG : undefined;
  }

  return (
    <Page ref={page}>
      <PageTitle title={title} subtitle={`${board} · ${exam} · ${year}`} />
      <QuestionStem question={question} />
      <Stack gap="sm" role="radiogroup" aria-label="Alternativas">
        {options.map((_, option) => (
          <ChoiceCard
            key={option}
            {...judgementOf(option)}
            title={optionLabel(question, option)}
            selected={option === answer}
            disabled={answered}
            onPress={() => onAnswer(option)}
          />
        ))}
      </Stack>
      {answered && (
        <Feedback
          question={question}
          right={answer === correctIndex}
          onPlaced={(y) => page.current?.scrollTo({ y })}
        />
      )}
    </Page>
  );
}
