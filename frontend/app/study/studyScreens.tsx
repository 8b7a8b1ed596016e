import { RootStack } from '../RootStack';
import { BooksScreen } from './BooksScreen';
import { CourseScreen } from './CourseScreen';
import { CoursesScreen } from './CoursesScreen';
import { DictionaryScreen } from './DictionaryScreen';
import { LessonScreen } from './LessonScreen';
import { PremiumScreen } from './PremiumScreen';
import { QuizResultScreen } from './QuizResultScreen';
import { QuizReviewScreen } from './QuizReviewScreen';
import { QuizRunScreen } from './QuizRunScreen';
import { QuizSetupScreen } from './QuizSetupScreen';
import { TermScreen } from './TermScreen';
import { TipsScreen } from './TipsScreen';

export const studyScreens = (
  <>
    <RootStack.Group screenOptions={{ title: 'Estudo' }}>
      <RootStack.Screen name="QuizSetup" component={QuizSetupScreen} />
      <RootStack.Screen name="Courses" component={CoursesScreen} />
      <RootStack.Screen name="Premium" component={PremiumScreen} />
      <RootStack.Screen name="Dictionary" component={DictionaryScreen} />
      <RootStack.Screen name="Tips" component={TipsScreen} />
      <RootStack.Screen name="Books" component={BooksScreen} />
    </RootStack.Group>
    <RootStack.Group screenOptions={{ title: 'Quiz' }}>
      <RootStack.Screen name="QuizRun" component={QuizRunScreen} />
      <RootStack.Screen name="QuizResult" component={QuizResultScreen} />
      <RootStack.Screen name="QuizReview" component={QuizReviewScreen} />
    </RootStack.Group>
    <RootStack.Group screenOptions={{ title: 'Curso' }}>
      <RootStack.Screen name="Course" component={CourseScreen} />
      <RootStack.Screen name="Lesson" component={LessonScreen} />
    </RootStack.Group>
    <RootStack.Screen name="Term" component={TermScreen} options={{ title: 'Dicionário' }} />
  </>
);
