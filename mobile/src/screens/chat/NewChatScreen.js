import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOpenDirectChat } from '../../chat/useOpenDirectChat.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { space } from '../../theme/tokens.js';
import { ColleagueList } from './PeoplePicker.js';
import { PersonRow } from './PersonRow.js';

export function NewChatScreen() {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat(router.replace);
  return (
    <Screen header={<Header title={t('chat.newChat')} />}>
      <ColleagueList renderRow={(person) => <PersonRow person={person} onPress={() => openDirectChat(person.id)} />}>
        <Card style={{ margin: space.gutter, marginTop: 4 }}>
          <Row
            chevron
            icon="account-multiple-plus-outline"
            tint="teal"
            title={t('chat.newGroup')}
            onPress={() => router.replace('/chat/new-group')}
          />
        </Card>
      </ColleagueList>
    </Screen>
  );
}
