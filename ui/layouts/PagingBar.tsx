import { StepperBar } from './StepperBar';

export interface PagingBarProps {
  page: number;
  total: number;
  pageSize: number;
  onChange: (page: number) => void;
}

/** Draws nothing while everything fits on the first page. */
export function PagingBar({ page, total, pageSize, onChange }: PagingBarProps) {
  const lastPage = Math.max(page, Math.ceil(total / pageSize));
  if (lastPage === 1) return null;
  return (
    <StepperBar
      label={`Página ${page} de ${lastPage}`}
      back={{ label: 'Página anterior', disabled: page === 1, onPress: () => onChange(page - 1) }}
      forward={{
        label: 'Próxima página',
        disabled: page === lastPage,
        onPress: () => onChange(page + 1),
      }}
    />
  );
}
