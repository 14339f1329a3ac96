import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useApiList } from '../../api/hooks.js';
import { listColleagues } from '../../api/users.js';
import { Button } from '../../components/Button.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { Icon } from '../../components/Icon.js';
import { QueryList } from '../../components/QueryList.js';
import { useBottomClearance } from '../../components/Screen.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { useToastsAbove } from '../../components/Toast.js';
import { useOnline, useUser } from '../../session/context.js';
import { space } from '../../theme/tokens.js';
import { PersonRow } from './PersonRow.js';

/** A searchable list of one's colleagues. Children go between the search field and the list. */
export function ColleagueList({ renderRow, children }) {
  const { t } = useTranslation();
  const user = useUser();
  const { q, field } = useSearch();
  const colleagues = useApiList(['users'], listColleagues, { q });
  return (
    <>
      <SearchField placeholder={t('chat.searchPeople')} {...field} />
      {children}
      <QueryList
        query={colleagues}
        items={colleagues.items.filter(({ id }) => id !== user.id)}
        filtered={q !== ''}
        empty={{ icon: 'account-outline', title: t('chat.noColleagues'), hint: t('chat.noColleaguesHint') }}
        renderRow={renderRow}
      />
    </>
  );
}

/** Ticks several colleagues, beyond those in `memberIds`. The button named `action` gives their ids to `onDone`. */
export function PeoplePicker({ memberIds = [], action, busy, onDone }) {
  const online = useOnline();
  const paddingBottom = useBottomClearance();
  const [chosen, setChosen] = useState([]);
  useToastsAbove();
  const isChosen = (person) => chosen.some(({ id }) => id === person.id);
  const toggle = (person) =>
    setChosen(isChosen(person) ? chosen.filter(({ id }) => id !== person.id) : [person, ...chosen]);

  function renderRow(person) {
    const isMember = memberIds.includes(person.id);
    const ticked = isMember || isChosen(person);
    return (
      <PersonRow
        person={person}
        role="checkbox"
        aria-checked={ticked}
        disabled={isMember}
        trailing={
          <Icon name={ticked ? 'check-circle' : 'circle-outline'} size={24} tone={ticked ? 'accent' : 'secondary'} />
        }
        onPress={() => toggle(person)}
      />
    );
  }

  return (
    <>
      <ColleagueList renderRow={renderRow}>
        <ChipRow>
          {chosen.map((person) => (
            <Chip key={person.id} removable label={person.displayName} onPress={() => toggle(person)} />
          ))}
        </ChipRow>
      </ColleagueList>
      <KeyboardStickyView style={{ marginTop: 'auto', padding: space.gutter, paddingBottom }}>
        <Button
          label={action}
          busy={busy}
          disabled={!online || chosen.length === 0}
          onPress={() => onDone(chosen.map(({ id }) => id))}
        />
      </KeyboardStickyView>
    </>
  );
}
