// Nearest to the thumb first.
const ORDER = ['mail', 'calendar', 'chat', 'browser', 'contacts', 'directory', 'files', 'settings'];
const PER_ARC = 4;

const ARCS = {
  full: [
    { radius: 154, stepDegrees: 39, size: 56 },
    { radius: 254, stepDegrees: 23, size: 56 },
  ],
  simple: [{ radius: 170, stepDegrees: 39, size: 74 }],
};

// A narrower screen squeezes the arcs sideways.
const FULL_WIDTH = 392;

/** Each place that the mode shows, with its `size` and its centre `x`, `y`, in arcs above `origin`. */
export function arrange(places, mode, origin) {
  const ordered = ORDER.flatMap((name) => places.filter((place) => place.name === name));
  const squeeze = Math.min(1, (2 * origin.x) / FULL_WIDTH);
  return ARCS[mode].flatMap(({ radius, stepDegrees, size }, arc) =>
    ordered.slice(arc * PER_ARC, (arc + 1) * PER_ARC).map((place, position, { length }) => {
      const angle = ((position - (length - 1) / 2) * stepDegrees * Math.PI) / 180;
      return {
        ...place,
        size,
        x: origin.x + radius * Math.sin(angle) * squeeze,
        y: origin.y - radius * Math.cos(angle),
      };
    }),
  );
}

/** The target nearest to a finger, unless that is still nearer to where it started, or far from them all. */
export function targetAt(targets, start, finger) {
  const distance = ({ x, y }) => Math.hypot(x - finger.x, y - finger.y);
  const nearest = targets.reduce((best, target) => (distance(target) < distance(best) ? target : best), start);
  return nearest !== start && distance(nearest) < 1.5 * nearest.size ? nearest : null;
}
