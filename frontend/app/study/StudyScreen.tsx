import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AppText } from '@prumo/ui/theme/AppText';
import { type MenuRow, MenuRows } from '../../components/lists/MenuRows';
import { usePremium } from '../../hooks/study/usePremium';
import { useStudyPreload } from '../../hooks/study/useStudyPreload';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const ROWS: MenuRow[] = [
  {
    screen: 'Courses',
    icon: 'school-outline',
    title: 'Cursos',
    caption: 'Aulas para ler no seu ritmo',
  },
  {
    screen: 'Dictionary',
    icon: 'book-alphabet',
    title: 'Dicionário',
    caption: 'Termos técnicos de A a Z',
  },
  {
    screen: 'Tips',
    icon: 'lightbulb-on-outline',
    title: 'Dicas',
    caption: 'Orientações práticas por tema',
  },
  { screen: 'Books', icon: 'bookshelf', title: 'Livros', caption: 'Gratuitos, para ler sem sinal' },
];

export function StudyScreen() {
  useStudyPreload();
  const navigation = useAppNavigation();
  const { active, lastDay } = usePremium();
  const premium: MenuRow = {
    screen: 'Premium',
    icon: 'crown-outline',
    title: 'Premium',
    caption: active ? `Ativo até ${lastDay}` : 'Libera os cursos pagos',
  };
  return (
    <Page>
      <PageTitle title="Estudo" subtitle="Prepare-se para a prova e para o campo." />
      <HeroCard
        label="Quiz"
        title="Teste o que você sabe"
        onPress={() => navigation.navigate('QuizSetup')}
      >
        <AppText color="onBrand">Questões no estilo dos concursos, corrigidas na hora.</AppText>
      </HeroCard>
      <MenuRows rows={[...ROWS, premium]} />
    </Page>
  );
}
