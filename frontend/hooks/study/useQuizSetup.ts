import { narrowBy } from '@prumo/domain/rules/facets';
import { drawQuestions } from '@prumo/domain/rules/quiz';
import { useMemo, useState } from 'react';
import { QUESTIONS } from '../../services/study/studySources';
import { useAppNavigation } from '../useAppNavigation';
import { useServerData } from '../useServerData';

const USUAL_SIZE = 10;

/** Each filter offers only what the ones before it left, so no choice leads to an empty quiz. */
export function useQuizSetup() {
  const navigation = useAppNavigation();
  const load = useServerData(QUESTIONS);
  const [board, setBoard] = useState('');
  const [exam, setExam] = useState('');
  const [topic, setTopic] = useState('');
  const [size, setSize] = useState(USUAL_SIZE);

  const boards = useMemo(() => narrowBy(load.data ?? [], 'board', board), [load.data, board]);
  const exams = useMemo(() => narrowBy(boards.items, 'exam', exam), [boards, exam]);
  const topics = useMemo(() => narrowBy(exams.items, 'topic', topic), [exams, topic]);

  return {
    load,
    board: { narrowing: boards, onChange: setBoard },
    exam: { narrowing: exams, onChange: setExam },
    topic: { narrowing: topics, onChange: setTopic },
    size,
    setSize,
    matching: topics.items.length,
    start: () =>
      navigation.navigate('QuizRun', { questions: drawQuestions(topics.items, size, Math.random) }),
  };
}
