export { WorkspaceLayout as default } from '../../src/navigation/WorkspaceLayout.js';

// A link straight to a detail screen still has Home beneath it.
export const unstable_settings = { anchor: '(places)' };
