import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useEffect } from 'react';
import { PlanChoices } from '../../components/forms/study/PlanChoices';
import { RestorePurchasesButton } from '../../components/forms/study/RestorePurchasesButton';
import { usePlans } from '../../hooks/study/usePlans';
import { usePremium } from '../../hooks/study/usePremium';
import { useStoreRequest } from '../../hooks/study/useStoreRequest';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { buyPlan } from '../../store/study/purchases';

export function PremiumScreen({ route: { params: lesson }, navigation }: ScreenProps<'Premium'>) {
  const { active, lastDay } = usePremium();
  const { load, plans, chosen, choose } = usePlans();
  const { busy, send } = useStoreRequest();
  const offer = active ? undefined : chosen;

  // Whether bought or restored, Premium leads on to the lesson that the user came for.
  useEffect(() => {
    if (active && lesson) navigation.replace('Lesson', lesson);
  }, [active, lesson, navigation]);

  return (
    <>
      <Page load={active ? undefined : load}>
        <PageTitle title="Premium" subtitle="Libera os cursos pagos. Todo o resto é grátis." />
        <HeroCard
          label={active ? 'Sua assinatura' : 'Com o Premium'}
          title={active ? `Ativa até ${lastDay}` : 'Todos os cursos pagos'}
        >
          <DetailLine icon="check" color="onBrand" text="Texto das aulas mesmo sem sinal" />
          <DetailLine icon="check" color="onBrand" text="Sem cadastro e sem senha" />
        </HeroCard>
        {!active && lastDay && (
          <Notice tone="warning" message={`Sua assinatura terminou em ${lastDay}.`} />
        )}
        {offer && (
          <>
            <PlanChoices plans={plans} chosen={offer} onChoose={choose} />
            <RestorePurchasesButton />
          </>
        )}
        {!active && !offer && load.status === 'ready' && (
          <Notice message="As assinaturas ainda não estão disponíveis. Enquanto isso, aproveite os cursos gratuitos." />
        )}
      </Page>
      {(active || load.status === 'ready') && (
        <BottomBar>
          {offer ? (
            <Button label="Assinar" busy={busy} onPress={() => send(buyPlan(offer.id))} />
          ) : (
            <Button label="Ver os cursos" onPress={() => navigation.popTo('Courses')} />
          )}
        </BottomBar>
      )}
    </>
  );
}
