import { listOf } from '@prumo/domain/rules/text';

const QUOTED_LENGTH = 40;

export const quoted = (text: string) =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

/** "a coluna “Termo”", "as colunas “Termo” e “Definição”". */
export const theColumns = (labels: string[]) =>
  `${labels.length === 1 ? 'a coluna' : 'as colunas'} ${listOf(labels.map(quoted))}`;
