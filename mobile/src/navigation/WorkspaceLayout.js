import { QueryClientProvider } from '@tanstack/react-query';
import { ChatHost } from '../chat/ChatHost.js';
import { ToastHost } from '../components/Toast.js';
import { useSession, WorkspaceContext } from '../session/context.js';
import { LinkFollower } from './appLinks.js';
import { GestureMenu } from './menu/GestureMenu.js';
import { offeredOnly } from './OfferedOnly.js';
import { PlainStack } from './PlainStack.js';

export function WorkspaceLayout() {
  const workspace = useSession((state) => state.workspace);
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <GestureMenu>
          <PlainStack screenLayout={offeredOnly} />
          <ToastHost />
        </GestureMenu>
        <ChatHost />
        <LinkFollower />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
