import type { CsvResource } from '../dtos/csvImport';

export interface CsvColumn {
  label: string;
  /** Other headers that mean the same. Of several in one file, the earliest here is read. */
  aliases?: readonly string[];
  required?: boolean;
  /** The template's cell. A column with none is read, but stays out of the template. */
  example?: string;
}

const option = (letter: string, example: string): CsvColumn => ({
  label: `Alternativa ${letter}`,
  aliases: [`Opção ${letter}`, `Letra ${letter}`, `Alt ${letter}`, letter],
  required: letter !== 'E',
  example,
});

const topic = (example: string): CsvColumn => ({
  label: 'Tema',
  aliases: ['Assunto', 'Tópico', 'Categoria', 'Matéria', 'Disciplina'],
  example,
});

export const CSV_COLUMNS = {
  questions: {
    board: { label: 'Banca', aliases: ['Organizadora'], required: true, example: 'Exemplo' },
    exam: {
      label: 'Prova',
      aliases: ['Concurso', 'Exame', 'Órgão', 'Instituição', 'Cargo'],
      required: true,
      example: 'Prova de exemplo',
    },
    post: { label: 'Cargo' },
    year: { label: 'Ano', aliases: ['Data da prova', 'Data'], required: true, example: '2027' },
    topic: topic('NR-6 EPI'),
    stem: {
      label: 'Enunciado',
      aliases: ['Pergunta', 'Questão'],
      required: true,
      example: 'Exemplo: qual destes equipamentos protege a audição?',
    },
    optionA: option('A', 'Capacete'),
    optionB: option('B', 'Protetor auditivo'),
    optionC: option('C', 'Óculos de segurança'),
    optionD: option('D', 'Luva de raspa'),
    optionE: option('E', 'Perneira'),
    answer: {
      label: 'Gabarito',
      aliases: ['Resposta correta', 'Alternativa correta', 'Correta', 'Resposta'],
      required: true,
      example: 'B',
    },
    explanation: {
      label: 'Comentário',
      aliases: ['Comentários', 'Explicação', 'Justificativa'],
      example: 'O protetor auditivo reduz o ruído que chega ao ouvido.',
    },
  },
  tips: {
    topic: topic('EPI'),
    title: { label: 'Título', required: true, example: 'Exemplo: confira o capacete' },
    body: {
      label: 'Texto',
      aliases: ['Dica', 'Conteúdo', 'Descrição', 'Corpo'],
      required: true,
      example: 'Antes do turno, procure trincas no casco; se houver, peça a substituição.',
    },
  },
  terms: {
    term: {
      label: 'Termo',
      aliases: ['Verbete', 'Palavra', 'Sigla'],
      required: true,
      example: 'Termo de exemplo',
    },
    definition: {
      label: 'Definição',
      aliases: ['Significado', 'Descrição'],
      required: true,
      example: 'A explicação do termo, em uma ou duas frases.',
    },
  },
  'checklist-items': {
    section: { label: 'Seção', aliases: ['Grupo', 'Categoria'], example: 'Seção de exemplo' },
    text: {
      label: 'Pergunta',
      aliases: ['Texto', 'Descrição', 'Requisito', 'Verificação'],
      required: true,
      example: 'Quem trabalha em altura tem autorização formal da empresa?',
    },
    reference: {
      label: 'Referência',
      aliases: ['Item da NR', 'Item da norma', 'Ref'],
      required: true,
      example: '35.4.1',
    },
    infractionCode: {
      label: 'Código da infração',
      aliases: ['Código de infração', 'Código'],
      example: '135174-5',
    },
    infractionGrade: {
      label: 'Grau da infração',
      aliases: ['Grau de infração', 'Grau', 'Gradação', 'Infração'],
      example: '4',
    },
  },
} satisfies Record<CsvResource, Record<string, CsvColumn>>;

export const templateColumns = (resource: CsvResource) =>
  Object.values<CsvColumn>(CSV_COLUMNS[resource]).filter(({ example }) => example);

/** A header and an example row. The BOM and the semicolons are what Excel expects in Brazil. */
export function csvTemplate(resource: CsvResource): string {
  const columns = templateColumns(resource);
  const header = columns.map(({ label }) => label).join(';');
  const row = columns.map(({ example }) => `"${example}"`).join(';');
  return `\ufeff${header}\r\n${row}\r\n`;
}
