import { CommonActions, getStateFromPath, type NavigationState } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { type Area, areaOf, AREAS, type OpenPage } from './areas';

// The stack of pages is the browser's history: each area visited, then the forms of the last one.

const opensArea = (page: OpenPage) => areaOf(page)?.page.name === page.name;

export const startOfOpenArea = (pages: OpenPage[]) => pages.findLastIndex(opensArea);

/** Closes the open forms, which ask first if they are unsaved, and opens the area afresh. */
export const openArea = (area: Area) => (state: NavigationState) => {
  const visited = state.routes.slice(0, startOfOpenArea(state.routes) + 1);
  const last = visited.at(-1);
  // The password page is a form too.
  if (last && [area, AREAS.password].some((closed) => closed === areaOf(last))) visited.pop();
  const routes = [...visited, { ...area.page, key: nanoid() }];
  return CommonActions.reset({ ...state, routes, index: visited.length });
};

/** Puts its list under a form that is reloaded or linked to, for Salvar and Cancelar to return to. */
export const pagesAtAddress: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const pages: OpenPage[] = state?.routes[0]?.state?.routes ?? [];
  const page = pages.at(-1);
  const list = page && !opensArea(page) && areaOf(page)?.page;
  if (!list) return state;
  return { routes: [{ name: 'Pages', state: { routes: pages.toSpliced(-1, 0, list) } }] };
};
