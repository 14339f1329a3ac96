import { Avatar } from '../../components/Avatar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

export const PersonRow = ({ person, ...props }) => (
  <Row leading={<Avatar name={person.displayName} />} title={person.displayName} {...props}>
    <Text variant="caption" tone="secondary" numberOfLines={1}>
      {person.email}
    </Text>
  </Row>
);
