export { NotFoundScreen as default } from '../src/screens/home/NotFoundScreen.js';
