import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { useRuntime, useSession } from '../../session/context.js';

export function HeldScreen() {
  const { session } = useRuntime();
  const reason = useSession((state) => state.reason);
  return (
    <Screen>
      <ErrorState error={{ code: reason }} onRetry={session.recheck} />
    </Screen>
  );
}
