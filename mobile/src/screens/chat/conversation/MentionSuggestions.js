import { keepPreviousData } from '@tanstack/react-query';
import { listMembers } from '../../../api/chat.js';
import { useApiList } from '../../../api/hooks.js';
import { Chip, ChipRow } from '../../../components/Chip.js';
import { useUser } from '../../../session/context.js';

export function MentionSuggestions({ roomId, q, onChoose }) {
  const user = useUser();
  const members = useApiList(
    ['chat', 'members', roomId],
    listMembers,
    { roomId, q },
    { placeholderData: keepPreviousData },
  );
  const others = members.items.filter(({ id }) => id !== user.id);
  return (
    <ChipRow>
      {others.map(({ id, displayName }) => (
        <Chip key={id} icon="at" label={displayName} onPress={() => onChoose(displayName)} />
      ))}
    </ChipRow>
  );
}
