import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Stands in a form's address for the id of a record that does not exist yet. */
export const NEW_RECORD = 'novo';

/** Every page, with what it is opened with. */
export type Routes = {
  Home: undefined;
  Password: undefined;
  Polls: undefined;
  Poll: { weekStart: string };
  Talks: undefined;
  Talk: { month: string };
  Nrs: undefined;
  NrImport: undefined;
  Nr: { nrId: string };
  Checklists: undefined;
  Checklist: { id: string };
  Records: { resource: string; status?: 'all' | 'draft' | 'published' };
  Record: { resource: string; id: string };
  CsvImport: { resource: string };
  CaRecords: undefined;
  CaImport: undefined;
};

export const PATHS: Record<keyof Routes, string> = {
  Home: '',
  Password: 'senha',
  Polls: 'enquetes',
  Poll: 'enquetes/:weekStart',
  Talks: 'palestras',
  Talk: 'palestras/:month',
  Nrs: 'nrs',
  NrImport: 'nrs/importar',
  Nr: 'nrs/:nrId',
  Checklists: 'checklists',
  Checklist: 'checklists/:id',
  Records: 'conteudo/:resource',
  Record: 'conteudo/:resource/:id',
  CsvImport: 'importar/:resource',
  CaRecords: 'ca',
  CaImport: 'ca/importar',
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAdminNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
