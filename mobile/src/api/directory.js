import { path } from './client.js';

/** A page of people for `{q, unitId, role, status, cursor}`. Each has `unit`, the name of their unit. */
export const fetchPeople = (http, query) => http.get('/directory/people', query);

/** One person, with `unit`, `unitPath` and, if they have an account, `userId`. */
export const fetchPerson = (http, personId) => http.get(path`/directory/people/${personId}`);

export const fetchBranch = (http, query) => http.get('/directory/tree', query);

export const fetchUnits = (http, query) => http.get('/directory/units', query);

export const fetchRoles = (http, query) => http.get('/directory/roles', query);

/** Colleagues and contacts for `{q}`, as `{name, email}`. */
export const fetchSuggestions = (http, query) => http.get('/people/suggestions', query);
