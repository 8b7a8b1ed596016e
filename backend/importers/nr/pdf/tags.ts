/** A node of a page's structure tree, as pdf.js gives it. */
interface TagNode {
  role?: string;
  id?: string;
  children?: TagNode[];
}

/** Rows of cells, each cell being the ids of its content. */
type TableTags = number[][][];

export interface PageTags {
  /** For each content id, the first id of its paragraph. */
  paragraphs: Map<number, number>;
  tables: TableTags[];
}

const PARAGRAPH_ROLE = /^(P|H\d?|LI|TOCI|Caption)$/;

/** The outermost nodes below `node` whose role matches. */
const findAll = (node: TagNode, role: RegExp): TagNode[] =>
  (node.children ?? []).flatMap((child) =>
    role.test(child.role ?? '') ? [child] : findAll(child, role),
  );

function contentIds(node: TagNode): number[] {
  const id = node.id?.match(/_mc(\d+)$/)?.[1];
  return id ? [Number(id)] : (node.children ?? []).flatMap(contentIds);
}

const paragraphsBelow = (node: TagNode): TagNode[] =>
  findAll(node, PARAGRAPH_ROLE).flatMap((paragraph) => [paragraph, ...paragraphsBelow(paragraph)]);

/** A table of one column is only a frame around ordinary text, such as a whole annex. */
export const isFrame = (rows: readonly unknown[][]) => rows.every((cells) => cells.length <= 1);

function tablesBelow(node: TagNode): TableTags[] {
  return findAll(node, /^Table$/).flatMap((table) => {
    const rows = findAll(table, /^TR$/).map((row) => findAll(row, /^T[DH]$/).map(contentIds));
    const framed = isFrame(rows) ? tablesBelow(table) : [];
    return framed.length > 0 ? framed : [rows];
  });
}

/** Word leaves some paragraphs out of the tree, but still gives each its own content id. */
export const paragraphOf = (contentId: number | null, { paragraphs }: PageTags) =>
  contentId === null ? undefined : (paragraphs.get(contentId) ?? contentId);

export function readTags(tree: TagNode | null): PageTags {
  const root = tree ?? {};
  return {
    paragraphs: new Map(
      paragraphsBelow(root)
        .map(contentIds)
        .flatMap((ids) => ids.map((id) => [id, ids[0] ?? id])),
    ),
    tables: tablesBelow(root),
  };
}
