import type { ContentKind } from './contentKind';

export const resourceContent: ContentKind[] = [];
