// A phone lays out one text view at once, so a long text is split at a line's end.
const MOST_RUNS = 100;

/** Gathers words into `blocks` with HTML's rules for white space. Lines stay in one block, to be selected together. */
export function createTextFlow() {
  const blocks = [];
  let open = null;
  let lineEnds = 0;
  let afterSpace = true;

  function startLine(align) {
    if (open && lineEnds === 0) return;
    if (open && open.align === align && open.runs.length < MOST_RUNS) {
      open.runs.push({ text: '\n'.repeat(lineEnds) });
    } else {
      open = { type: 'text', align, runs: [] };
      blocks.push(open);
    }
    lineEnds = 0;
  }

  function setLineEnds(count) {
    lineEnds = Math.min(count, 2);
    afterSpace ||= lineEnds > 0;
  }

  return {
    blocks,
    addLineEnd: () => setLineEnds(lineEnds + 1),
    ensureLineEnds: (count) => setLineEnds(Math.max(lineEnds, count)),

    write(written, { keepsSpaces, align, ...marks }) {
      const collapsed = written.replace(/[ \t\r\n]+/g, ' ');
      const text = keepsSpaces ? written : collapsed.slice(afterSpace && collapsed.startsWith(' ') ? 1 : 0);
      if (text === '' || (!open && text.trim() === '')) return;
      startLine(align);
      open.runs.push({ text, ...marks });
      afterSpace = text.endsWith(' ');
    },

    add(block) {
      blocks.push(block);
      open = null;
      afterSpace = true;
    },
  };
}
