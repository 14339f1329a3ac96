export { SearchScreen as default } from '../../src/screens/home/search/SearchScreen.js';
