// The reader page's own JavaScript. It is text because Hermes keeps no function's source.

// The list of portarias would fill the first screens of an old NR.
const HISTORY = `
const acts = document.querySelectorAll('body > .history');
const fold = document.createElement('details');
const handle = fold.appendChild(document.createElement('summary'));
handle.append('Publicação e alterações');
handle.onclick = () => fold.toggleAttribute('open');
acts[0]?.before(fold);
fold.append(...acts);
`;

const PLACE = `
const blocks = [...document.body.children];

/** The first position whose value passes, in a list where all later ones pass too. */
function firstWhere(list, passes) {
  let low = 0;
  for (let high = list.length; low < high; ) {
    const middle = (low + high) >> 1;
    if (passes(list[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

const SLIVER = 16;
const topPosition = () => firstWhere(blocks, (block) => block.getBoundingClientRect().bottom > SLIVER);

function restyle({ css }) {
  const sheet = document.head.querySelector('style');
  if (sheet.textContent === css) return;
  const block = scrollY > 0 && blocks[topPosition()];
  const before = block && block.getBoundingClientRect();
  sheet.textContent = css;
  if (!block) return;
  const after = block.getBoundingClientRect();
  scrollBy(0, after.top - (before.top * after.height) / before.height);
}

let place = '';
addEventListener('scroll', () => {
  let position = topPosition();
  while (position > 0 && !blocks[position]?.id) position--;
  if (blocks[position].id === place) return;
  place = blocks[position].id;
  report({ type: 'place', anchor: place });
});
`;

// Marking every match of one letter in NR-12 would take seconds, so only the nearest are marked.
const SEARCH = `
const MARKED_EACH_WAY = 100;
const INLINE = /^(A|DEL|EM|STRONG|SUB|SUP)$/;
let wording;
let matches = [];
let current = 0;
let standIns = new Map();

/** The whole text as one string, so that a phrase is found across tags, and where each node ends. */
function readWording() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
  const pieces = [];
  let text = '';
  for (let node; (node = walker.nextNode()); ) {
    if (node.nodeType === Node.TEXT_NODE) {
      pieces.push({ node, start: text.length, end: text.length + node.length });
      text += node.data;
    } else if (!INLINE.test(node.tagName)) text += ' ';
  }
  return { text, pieces };
}

function markedCopy(piece, hits) {
  const copy = document.createElement('span');
  let done = piece.start;
  for (const hit of hits) {
    const start = Math.max(hit.start, piece.start);
    const mark = document.createElement('mark');
    copy.append(wording.text.slice(done, start), mark);
    done = Math.min(hit.end, piece.end);
    mark.append(wording.text.slice(start, done));
    if (hit === matches[current]) mark.setAttribute('aria-current', 'true');
  }
  copy.append(wording.text.slice(done, piece.end));
  return copy;
}

function showMatches() {
  standIns.forEach((copy, node) => copy.replaceWith(node));
  standIns = new Map();
  const hitsByPiece = new Map();
  for (const hit of matches.slice(Math.max(0, current - MARKED_EACH_WAY), current + MARKED_EACH_WAY)) {
    const first = firstWhere(wording.pieces, ({ end }) => end > hit.start);
    const after = firstWhere(wording.pieces, ({ start }) => start >= hit.end);
    for (const piece of wording.pieces.slice(first, after)) {
      hitsByPiece.set(piece, [...(hitsByPiece.get(piece) || []), hit]);
    }
  }
  hitsByPiece.forEach((hits, piece) => {
    // The line break between two paragraphs or rows has nothing to show.
    if (!piece.node.data.trim()) return;
    standIns.set(piece.node, markedCopy(piece, hits));
    piece.node.replaceWith(standIns.get(piece.node));
  });
  const mark = document.querySelector('mark[aria-current]');
  if (fold.contains(mark)) fold.open = true;
  mark?.scrollIntoView({ block: 'center', inline: 'center' });
  report({ type: 'found', count: matches.length, position: current + 1 });
}

function find({ pattern }) {
  if (pattern && !wording) wording = readWording();
  const found = pattern ? wording.text.matchAll(new RegExp(pattern, 'gi')) : [];
  matches = Array.from(found, (match) => ({ start: match.index, end: match.index + match[0].length }));
  current = 0;
  showMatches();
}

function step({ by }) {
  if (matches.length === 0) return;
  current = (current + by + matches.length) % matches.length;
  showMatches();
}
`;

const JUMPS = `
const headings = [...document.querySelectorAll('h2, h3')];

function goToAnchor({ anchor, cited }) {
  const block = document.getElementById(anchor);
  block?.scrollIntoView();
  if (!cited) return;
  block?.classList.add('cited');
  report({ type: 'cited', found: block !== null });
}

const goToHeading = ({ position }) => headings[position].scrollIntoView();

for (const pointer of document.querySelectorAll('.figure[data-page]')) {
  const link = Object.assign(document.createElement('a'), { href: '#' });
  link.append(...pointer.childNodes);
  pointer.append(link);
}

addEventListener('click', ({ target }) => {
  const pointer = target.closest('.figure[data-page]');
  const href = target.closest('a')?.getAttribute('href') || '';
  if (pointer) report({ type: 'figure', page: Number(pointer.dataset.page) });
  else if (href.startsWith('#')) goToAnchor({ anchor: href.slice(1) });
  else if (href) report({ type: 'link', url: href });
});
`;

export const READER_SCRIPT = `
const report = (event) => send(JSON.stringify(event));
${HISTORY}${PLACE}${SEARCH}${JUMPS}
const commands = { restyle, find, step, goToAnchor, goToHeading };
onReceive((text) => {
  const command = JSON.parse(text);
  commands[command.type](command);
});

report({
  type: 'ready',
  headings: headings.map(({ tagName, childNodes }) => ({
    nested: tagName === 'H3',
    parts: Array.from(childNodes, (node) => ({ text: node.textContent, struck: node.nodeName === 'DEL' })),
  })),
});
`;
