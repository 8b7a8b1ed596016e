import { IconButton } from '@prumo/ui/fields/IconButton';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useBottomInset } from '@prumo/ui/layouts/useBottomInset';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useReaderPage } from '../../../hooks/nrs/useReaderPage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { NrBanners, type NrBannersProps } from '../../cards/nrs/NrBanners';
import { NrContentsDialog } from '../../modals/nrs/NrContentsDialog';
import { NrSearchBar } from '../../navigation/nrs/NrSearchBar';

interface NrTextProps extends Omit<NrBannersProps, 'missingReference'> {
  /** A checklist's reference, at whose item the text opens. */
  reference?: string;
}

/** A text with its banners, its search and its table of contents. */
export function NrText({ reference, ...state }: NrTextProps) {
  const { nr } = state;
  const { HtmlView } = useServices();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState<string>();
  const [contentsOpen, setContentsOpen] = useState(false);
  const page = useReaderPage(nr, search ?? '', reference);
  const searching = search !== undefined;

  useLayoutEffect(() => {
    const headerRight = () => (
      <>
        <IconButton
          icon={searching ? 'magnify-close' : 'magnify'}
          label={searching ? 'Fechar a busca' : 'Buscar no texto'}
          color="onBrand"
          onPress={() => setSearch(searching ? undefined : '')}
        />
        <IconButton
          icon="format-list-bulleted"
          label="Índice"
          color="onBrand"
          onPress={() => setContentsOpen(true)}
        />
      </>
    );
    navigation.setOptions({ headerRight });
  }, [navigation, searching]);

  // Android's back button closes the search before it closes the text.
  useFocusEffect(
    useCallback(() => {
      if (!searching || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setSearch(undefined);
        return true;
      });
      return () => listener.remove();
    }, [searching]),
  );

  function goToHeading(position: number) {
    setContentsOpen(false);
    page.goToHeading(position);
  }

  return (
    <Stack gap="none" grow style={{ paddingBottom: useBottomInset() }}>
      <NrBanners {...state} missingReference={page.referenceMissing ? reference : undefined} />
      {searching && (
        <NrSearchBar search={search} found={page.found} onChange={setSearch} onStep={page.step} />
      )}
      <HtmlView label={`Texto da ${nr.id}`} {...page.view} />
      {contentsOpen && page.headings && (
        <NrContentsDialog
          nr={nr}
          headings={page.headings}
          onChoose={goToHeading}
          onClose={() => setContentsOpen(false)}
        />
      )}
    </Stack>
  );
}
