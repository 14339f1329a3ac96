const NO_SERVER = 'Cannot reach PostgreSQL. Start it, or set DATABASE_URL to its address.';
const NO_ROLE = 'Create the role (createuser --createdb NAME), or put a working one and its password in DATABASE_URL.';

// By system call, system error or PostgreSQL error.
const ADVICE = {
  connect: NO_SERVER,
  getaddrinfo: NO_SERVER,
  ECONNREFUSED: NO_SERVER,
  EADDRINUSE: 'Stop the program that uses this port, or set PORT to another.',
  28000: NO_ROLE,
  '28P01': NO_ROLE,
  '3D000': 'Create the database (createdb NAME), or name another in DATABASE_URL.',
  42501: 'Grant the right (ALTER ROLE NAME CREATEDB), or set DATABASE_URL to a database that the role owns.',
  '42P01': 'Run `npm run admin -- migrate` first.',
};

/** One line for the terminal: what stopped a command, with the fix where there is a known one. */
export function failureLine(error) {
  const cause = (error.message || error.code).replace(/\s*\n\s*/g, ' ');
  const advice = ADVICE[error.code] ?? ADVICE[error.syscall];
  return advice ? `${cause}. ${advice}` : cause;
}
