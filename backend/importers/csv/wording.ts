const QUOTED_LENGTH = 40;

const list = new Intl.ListFormat('pt-BR');

export const quoted = (text: string) =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

/** "a coluna “Termo”", "as colunas “Termo” e “Definição”". */
export const theColumns = (labels: string[]) =>
  `${labels.length === 1 ? 'a coluna' : 'as colunas'} ${list.format(labels.map(quoted))}`;
