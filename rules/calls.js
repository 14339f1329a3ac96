/** How long a person may pause call blocking at a time. */
export const pauseMinutes = [30, 120, 1440];

export const blocksUnknownCalls = (policy) => policy.features.callerId && policy.blockUnknownCalls;

const sharedValue = (values) => (values.every((value) => value === values[0]) && values[0]) || null;

/** Who is calling, of all `{name, company, unitPath?}` who have the number: what they have in common, or null. */
export function describeCaller(people) {
  if (people.length === 0) return null;
  const name = sharedValue(people.map((person) => person.name));
  let unit = null;
  for (const [level, unitName] of (people[0].unitPath ?? []).entries()) {
    if (people.some(({ unitPath }) => unitPath[level] !== unitName)) break;
    unit = unitName;
  }
  const company = sharedValue(people.map((person) => person.company));
  return { name, company, unit, ...(!name && people.length > 1 && { sharedBy: people.length }) };
}

/**
 * A directory's numbers for a phone's memory. They are one string, a line for each person, because an object for
 * each would cost several times the memory. A line points into `groups` for its company and unit.
 */
export function packCallers(people) {
  const positions = new Map();
  const lines = people.map(({ phones, name, company, unitPath }) => {
    const group = [company, ...unitPath].join('\n');
    if (!positions.has(group)) positions.set(group, positions.size);
    return `${positions.get(group)}\t${name.replaceAll('\t', ' ')}\t${phones.join('\t')}\t\n`;
  });
  return { groups: [...positions.keys()], lines: lines.join('') };
}

/** Everyone in a packed list who has this E.164 number. */
export function findCallers({ groups, lines }, number) {
  const people = [];
  const wanted = `\t${number}\t`;
  for (let hit = lines.indexOf(wanted); hit >= 0;) {
    const end = lines.indexOf('\n', hit);
    const [position, name, ...phones] = lines.slice(lines.lastIndexOf('\n', hit) + 1, end).split('\t');
    const [company, ...unitPath] = groups[position].split('\n');
    if (phones.includes(number)) people.push({ name, company, unitPath });
    hit = lines.indexOf(wanted, end);
  }
  return people;
}
