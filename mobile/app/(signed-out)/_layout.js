export { PlainStack as default } from '../../src/navigation/PlainStack.js';
