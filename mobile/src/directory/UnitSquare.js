import { IconSquare } from '../components/Icon.js';

const TINT_BY_DEPTH = ['violet', 'teal', 'steel', 'orange'];

export const UnitSquare = ({ depth }) => (
  <IconSquare icon="account-group-outline" tint={TINT_BY_DEPTH[depth % TINT_BY_DEPTH.length]} size={34} />
);
