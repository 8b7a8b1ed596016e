import type { Question } from '@prumo/domain/models/study';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'Nrs' | 'Audits' | 'Study' | 'More', undefined>;

/** Every screen, with what it is opened with. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  NewAudit: undefined;
  AuditRun: { auditId: string; index?: number };
  AuditDetails: { auditId: string };
  Report: { auditId: string };

  Poll: undefined;
  Race: { month: string } | undefined;
  Talks: undefined;
  Talk: { month: string };

  NrReader: { nrId: string; reference?: string };
  NrAlerts: undefined;

  QuizSetup: undefined;
  QuizRun: { questions: Question[] };
  QuizResult: { attemptId: string };
  QuizReview: { attemptId: string };
  Courses: undefined;
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  Premium: { courseId: string; lessonId: string } | undefined;
  Dictionary: undefined;
  Term: { termId: string };
  Tips: undefined;
  Books: undefined;

  DailyTalk: undefined;
  Deliveries: undefined;
  CaLookup: undefined;
  EsocialCalculator: undefined;
  News: undefined;
  Vacancies: undefined;
  Observatory: undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
