// A phone lays out one text view at once, so a long text is split at a line's end.
const MOST_RUNS = 100;

// With the invisible letters that newsletters use as padding.
const BLANK = /^(\s|\u034f|[\u00ad\u200b\u200c])*$/;

/** Gathers words into `blocks` with HTML's rules for white space. Lines stay in one block, to be selected together. */
export function createTextFlow() {
  const blocks = [];
  let open = null;
  let lineEnds = 0;
  let afterSpace = true;
  // What is blank at the start of a line. If no word follows, it counts as an empty line.
  let indent = '';

  const isMidLine = () => open && lineEnds === 0;

  function startLine(align) {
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
    afterSpace = true;
    indent = '';
  }

  const addLineEnd = () => setLineEnds(lineEnds + 1);

  function writeInLine(text, { align, ...marks }) {
    if (text === '') return;
    afterSpace = text.endsWith(' ');
    if (!isMidLine() && BLANK.test(text)) return void (indent += text);
    if (!isMidLine()) startLine(align);
    open.runs.push({ text: marks.href ? text : indent + text, ...marks });
    indent = '';
  }

  function add(block) {
    blocks.push(block);
    open = null;
    setLineEnds(0);
  }

  return {
    blocks,
    add,
    addLineEnd,

    ensureLineEnds(count) {
      if (count > 0) setLineEnds(Math.max(lineEnds + (indent ? 1 : 0), count));
    },

    write(written, { keepsSpaces, ...marks }) {
      if (keepsSpaces) {
        return written.split(/\r?\n/).forEach((line, position) => {
          if (position > 0) addLineEnd();
          writeInLine(line, marks);
        });
      }
      const collapsed = written.replace(/[ \t\r\n]+/g, ' ');
      writeInLine(afterSpace ? collapsed.replace(/^ /, '') : collapsed, marks);
    },

    /** Images with no words between them, such as a footer's icons, share lines as far as they fit. */
    addImage(image, align) {
      if (blocks.at(-1)?.type !== 'images') add({ type: 'images', align, images: [] });
      blocks.at(-1).images.push(image);
    },
  };
}
