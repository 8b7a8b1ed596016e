import type { NrCorrections, NrPart } from '@prumo/domain/rules/nrParts';
import { nrTextPattern } from '@prumo/domain/rules/nrSearch';
import { countOf, foldText } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { Button } from '@prumo/ui/fields/Button';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useMemo, useState } from 'react';

const PAGE_SIZE = 4;
const EXCERPT = { before: 30, length: 160 };

interface PartListProps {
  parts: NrPart[];
  corrections: NrCorrections;
  labels: Record<string, string>;
  search: string;
  onOpen: (part: NrPart) => void;
}

function wordsOf(markup: string) {
  const spaced = markup.replace(/<(p|td|th|br)\b/g, ' $&');
  const { body } = new DOMParser().parseFromString(spaced, 'text/html');
  return body.textContent.replace(/\s+/g, ' ').trim();
}

function excerptOf(words: string, pattern: RegExp) {
  const start = words.lastIndexOf(' ', words.search(pattern) - EXCERPT.before) + 1;
  return (start > 0 ? '…' : '') + words.slice(start, start + EXCERPT.length);
}

/** The parts that a search finds, the item of that number first. With no search, the corrected ones. */
export function PartList({ parts, corrections, labels, search, onOpen }: PartListProps) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const rows = useMemo(
    () =>
      parts.map((part) => ({
        part,
        label: labels[part.key] ?? '',
        words: wordsOf(corrections[part.key] ?? part.markup),
      })),
    [parts, labels, corrections],
  );
  const sought = foldText(search);
  const pattern = new RegExp(nrTextPattern(search), 'i');
  const named = rows.filter(({ label }) => foldText(label).startsWith(sought));
  const found = sought
    ? [...new Set([...named, ...rows.filter(({ words }) => pattern.test(words))])]
    : rows.filter(({ part }) => part.key in corrections);
  const state = sought ? 'encontrado' : 'corrigido';

  return (
    <Stack gap="sm">
      <AppText color="muted" role="status">
        {sought || found.length > 0
          ? countOf(found.length, `trecho ${state}`, `trechos ${state}s`)
          : 'Para corrigir um trecho, clique nele na prévia ou busque pelo número do item.'}
      </AppText>
      {found.slice(0, shown).map(({ part, label, words }) => (
        <Card key={part.key} aria-label={`Corrigir ${label}`} onPress={() => onOpen(part)}>
          <AppText variant="label">{label}</AppText>
          <AppText color="muted" numberOfLines={2}>
            {excerptOf(words, pattern) || 'Trecho apagado.'}
          </AppText>
        </Card>
      ))}
      {found.length > shown && (
        <Button variant="text" label="Mostrar mais" onPress={() => setShown(shown * 2)} />
      )}
    </Stack>
  );
}
