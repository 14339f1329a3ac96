/** Names that differ only in width, case or spacing are one name. */
export const nameKey = (name) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/**
 * Units as nodes `{unit, path, children, position, end}` under a `root` that stands for the company. `nodes` lists
 * them depth first, so the units within one hold the positions from its own up to its `end`.
 */
export function buildTree(units) {
  const root = { unit: null, children: [] };
  const byId = new Map(units.map((unit) => [unit.id, { unit, children: [] }]));
  byId.forEach((node) => (byId.get(node.unit.parentId) ?? root).children.push(node));

  const nodes = [];
  function place(node, path) {
    node.path = path;
    node.position = nodes.push(node) - 1;
    node.children.forEach((child) => place(child, [...path, child.unit.name]));
    node.end = nodes.length;
  }
  place(root, []);
  return { root, byId, nodes };
}

export const isWithin = (node, ancestor) => node.position >= ancestor.position && node.position < ancestor.end;
