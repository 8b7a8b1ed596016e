import { storeOnce } from '@prumo/backend/services/content/loadContent';
import { contentKindOf } from '@prumo/backend/services/content/resourceContent';
import type { Context } from '@prumo/backend/services/context';

const PAID_COURSE = {
  key: 'sample-paid-course',
  title: 'Exemplo: como conduzir um DDS',
  summary: 'Curso pago de exemplo, para experimentar o Premium.',
  paid: true,
  lessons: [
    {
      title: 'Exemplo: escolher o assunto',
      body: [
        'Esta aula é uma amostra. Um bom DDS trata de uma só coisa, que a equipe vai encontrar naquele turno.',
        '# Onde procurar',
        '- Na tarefa mais arriscada do dia.',
        '- No último quase acidente.',
        '- No que mudou desde ontem: clima, máquina ou equipe.',
      ].join('\n'),
      videoUrl: null,
    },
    {
      title: 'Exemplo: fazer a equipe falar',
      body: [
        'Esta aula é uma amostra. Reúna a equipe longe do ruído, com o equipamento de que vai falar nas mãos.',
        '# Perguntas que rendem',
        '- O que pode dar errado nesta tarefa?',
        '- O que atrapalha fazer do jeito seguro?',
      ].join('\n'),
      videoUrl: 'https://example.org/videos/dds',
    },
    {
      title: 'Exemplo: fechar com um combinado',
      body: 'Esta aula é uma amostra. Termine com uma ação, um responsável e um prazo, e abra o DDS seguinte contando o que foi feito.',
      videoUrl: null,
    },
  ],
};

export async function addStudySamples(context: Context) {
  await storeOnce(context, contentKindOf('courses'), [PAID_COURSE]);
}
