import type { ContentKind } from './contentKind';

export const nrContent: ContentKind[] = [];
