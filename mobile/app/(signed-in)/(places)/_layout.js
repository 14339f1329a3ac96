export { PlacesLayout as default } from '../../../src/navigation/PlacesLayout.js';
