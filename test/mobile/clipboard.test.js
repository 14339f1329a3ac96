import { act, screen } from '@testing-library/react-native';
import { Field } from '../../mobile/src/components/Field.js';
import { renderInSession } from './renderInSession.js';

it('takes the menu from a field that is already open when copying is forbidden', async () => {
  const { session } = renderInSession(<Field label="Subject" />, { state: { policy: { copyPasteAllowed: true } } });
  expect(screen.getByLabelText('Subject').props.contextMenuHidden).toBe(false);
  await act(async () => session.store.setState({ policy: { copyPasteAllowed: false } }));
  expect(screen.getByLabelText('Subject').props.contextMenuHidden).toBe(true);
});
