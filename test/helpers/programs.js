import which from 'which';

/**
 * Options for a suite that needs system programs: it is skipped by name where one is missing, and fails under CI.
 * Give each as a name on PATH or a full path.
 */
export function needs(...programs) {
  const path = `${process.env.PATH}:/usr/sbin`;
  const missing = programs.filter((program) => !which.sync(program, { nothrow: true, path })).join(', ');
  if (missing && process.env.CI === 'true') throw new Error(`Not installed: ${missing}`);
  return { skip: missing ? `not installed: ${missing}` : false };
}
