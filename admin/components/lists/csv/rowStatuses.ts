import type { CsvRowStatus } from '@prumo/domain/dtos/csvImport';
import type { Tone } from '@prumo/ui/theme/colors';
import type { IconName } from '@prumo/ui/theme/Icon';

export interface RowStatusLook {
  one: string;
  many: string;
  /** What saving does with these rows. */
  effect: string;
  icon: IconName;
  tone: Tone;
}

export const ROW_STATUSES: Record<CsvRowStatus | 'dropped', RowStatusLook> = {
  new: {
    one: 'linha nova',
    many: 'linhas novas',
    effect: 'O que está aqui será importado.',
    icon: 'plus-circle-outline',
    tone: 'success',
  },
  changed: {
    one: 'item muda',
    many: 'itens mudam',
    effect: 'A referência e a infração passam a ser as do arquivo.',
    icon: 'pencil-outline',
    tone: 'primary',
  },
  dropped: {
    one: 'item sai',
    many: 'itens saem',
    effect: 'O que está aqui falta no arquivo e não estará na próxima versão.',
    icon: 'minus-circle-outline',
    tone: 'error',
  },
  differs: {
    one: 'já existe com outro conteúdo',
    many: 'já existem com outro conteúdo',
    effect: 'A importação mantém o que já está salvo. Para alterar, edite o registro.',
    icon: 'alert-outline',
    tone: 'warning',
  },
  existing: {
    one: 'já existe',
    many: 'já existem',
    effect: 'O que já está salvo não é importado de novo.',
    icon: 'check-circle-outline',
    tone: 'muted',
  },
  repeated: {
    one: 'repetida no arquivo',
    many: 'repetidas no arquivo',
    effect: 'Só a primeira ocorrência conta.',
    icon: 'content-copy',
    tone: 'muted',
  },
  annulled: {
    one: 'anulada',
    many: 'anuladas',
    effect: 'Questão anulada não tem resposta certa e fica de fora.',
    icon: 'cancel',
    tone: 'warning',
  },
};
