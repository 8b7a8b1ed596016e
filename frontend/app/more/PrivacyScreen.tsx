import { EVENT_LABELS } from '@prumo/domain/dtos/events';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Prose } from '@prumo/ui/layouts/Prose';
import manifest from '../../app.json';

const TEXT = `O Prumo não tem cadastro e não pede nome, e-mail nem telefone. Cada instalação gera um código aleatório, que não identifica você.
# O que fica só no aparelho
Auditorias (local, auditor, respostas, notas, fotos e PDFs), registros de DDS, resultados de quiz e a validade do Premium. Um relatório só sai daqui quando você o compartilha, e as fotos perdem a localização ao serem anexadas. No iPhone, esses dados também entram no backup do aparelho, se você o mantiver ligado.
# O que sai do aparelho
- Seu voto na enquete, com o código da instalação, para valer uma só vez.
- O número de cada CA consultado e os pedidos de conteúdo, como o texto de uma NR, sem o código.
- Estatísticas de uso: só o código e o nome do evento (${Object.values(EVENT_LABELS).join('; ')}). O servidor guarda apenas o total de cada dia.
O servidor não guarda nem registra o seu endereço de rede. Nada é vendido ou repassado.
# Outros sites
Livros e capas vêm do site de quem os publica. Notícias, vagas, vídeos, palestras e o eSocial abrem no navegador. As compras passam pela loja de aplicativos. Cada um tem a sua política de privacidade.
# Sobre
Prumo ${manifest.expo.version}. Checklists, DDS e materiais de estudo são um apoio: não substituem o texto oficial das NRs nem a avaliação de um profissional habilitado. O Prumo não é um aplicativo do governo.`;

export function PrivacyScreen() {
  return (
    <Page>
      <PageTitle title="Sobre e privacidade" subtitle="O que sai do aparelho e o que fica." />
      <Notice
        tone="warning"
        message="Desinstalar o Prumo apaga as suas auditorias. Antes disso, compartilhe os relatórios que quiser guardar."
      />
      <Prose text={TEXT} />
    </Page>
  );
}
