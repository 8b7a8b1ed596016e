import { formatNumber } from '@prumo/domain/rules/text';
import { describeResource } from './describeResource';

export const indicators = describeResource('indicators', {
  title: 'Indicadores',
  subtitle: 'Os números do Observatório, cada um com seu período e sua fonte.',
  icon: 'chart-box-outline',
  addTitle: 'Novo indicador',
  editTitle: 'Editar indicador',
  rowOf: ({ label, value, unit, period, group, position }) => ({
    title: `${label}: ${formatNumber(value)} ${unit}`.trim(),
    caption: `Posição ${position} · ${group} · ${period}`,
  }),
  fields: [
    { kind: 'text', name: 'label', label: 'Nome' },
    { kind: 'number', name: 'value', label: 'Valor', hint: 'Como 1.234 ou 12,5.' },
    {
      kind: 'text',
      name: 'unit',
      label: 'Unidade (opcional)',
      hint: 'Vem depois do valor, como %.',
    },
    { kind: 'text', name: 'period', label: 'Período', hint: 'Como 2024 ou 2012–2024.' },
    { kind: 'text', name: 'source', label: 'Fonte' },
    { kind: 'text', name: 'group', label: 'Grupo', hint: 'O título da seção, como Panorama.' },
    {
      kind: 'number',
      name: 'position',
      label: 'Posição',
      hint: 'Os números menores vêm primeiro.',
    },
  ],
});
