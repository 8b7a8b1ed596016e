import { zodResolver } from '@hookform/resolvers/zod';
import { caNumber, type CaRecord } from '@prumo/domain/models/ca';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { askForCa, type CaProblem, readSavedCa, saveCa } from '../../services/fieldwork/caLookup';
import { track } from '../../store/statistics';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';

const formSchema = z.object({ number: caNumber });

export interface CaLookup {
  number: string;
  waiting?: boolean;
  ca?: CaRecord;
  /** When the record was saved, if it is the phone's own copy. */
  savedAt?: number;
  problem?: CaProblem;
}

/** Shows a saved result at once and always asks the server, since a CA can be cancelled any day. */
export function useCaLookup() {
  const { server, files } = useServices();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { number: '' },
  });
  const typed = caNumber.safeParse(useWatch({ control, name: 'number' })).data;
  const [lookup, setLookup] = useState<CaLookup>();
  const lastTurn = useRef(0);

  async function lookUp({ number }: z.infer<typeof formSchema>) {
    const turn = ++lastTurn.current;
    function show(state: Omit<CaLookup, 'number'>) {
      if (turn === lastTurn.current) setLookup({ number, ...state });
    }
    Keyboard.dismiss();
    const asking = askForCa(server, number);
    dispatch(track('ca_looked_up'));
    const saved = await readSavedCa(files, number, Date.now());
    show({ ...saved, waiting: true });

    const answer = await asking;
    const settled = answer.ca || answer.problem === 'missing';
    show(settled ? answer : { ...answer, ...saved });
    if (settled) await saveCa(files, number, Date.now(), answer.ca);
  }

  return {
    control,
    submit: handleSubmit(lookUp),
    // One number's "Válido" never stays under another number.
    lookup: lookup?.number === typed ? lookup : undefined,
  };
}
