import { caBase, caRecords } from '@prumo/backend/data/tables/ca';
import { withCaBaseLocked } from '@prumo/backend/services/ca/importing';
import { readCaBase } from '@prumo/backend/services/ca/records';
import type { Context } from '@prumo/backend/services/context';
import { addDays, brasiliaDayOf } from '@prumo/domain/rules/dates';

// The numbers are far above any that the Ministry has issued.
const SAMPLES = [
  [900001, 'valid', 700, 'capacete de segurança', 'da cabeça contra impactos de objetos'],
  [900002, 'expired', -45, 'luva de vaqueta', 'das mãos contra agentes abrasivos'],
  [900003, 'suspended', 300, 'respirador PFF2', 'das vias respiratórias contra poeiras'],
  [900004, 'cancelled', 120, 'cinturão com talabarte', 'contra quedas em trabalhos em altura'],
  [900005, 'valid', null, 'óculos de segurança', 'dos olhos contra partículas volantes'],
] as const;

/** Dates the samples from today at each start. An imported base is left alone. */
export function addCaSamples(context: Context) {
  const now = context.clock();
  const today = brasiliaDayOf(now);
  const records = SAMPLES.map(([number, status, daysLeft, equipment, protection]) => ({
    number,
    status,
    validUntil: daysLeft === null ? null : addDays(today, daysLeft),
    equipment: `Exemplo: ${equipment}`,
    manufacturer: 'Fabricante de exemplo',
    approvedFor: `Proteção ${protection}.`,
    restriction: '',
    reference: '',
    description: 'Amostra. Este CA é fictício e não corresponde a nenhum equipamento.',
    remarks: '',
  }));

  return withCaBaseLocked(context, async (locked) => {
    const base = await readCaBase(locked);
    if (base && !base.provisional) return;
    const { db } = locked;
    await db.delete(caRecords);
    await db.delete(caBase);
    await db.insert(caRecords).values(records);
    await db.insert(caBase).values({
      dataDate: today,
      importedAt: now.toISOString(),
      size: records.length,
      provisional: true,
    });
  });
}
