import { act, fireEvent, screen } from '@testing-library/react-native';
import { Field } from '../../mobile/src/components/Field.js';
import { Text } from '../../mobile/src/components/Text.js';
import { renderInSession } from './renderInSession.js';

const renderBoth = () =>
  renderInSession(
    <>
      <Field label="Subject" />
      <Text selectable>The bid</Text>
    </>,
    { state: { policy: { copyPasteAllowed: true } } },
  );

const ways = () => ({
  menu: !screen.getByLabelText('Subject').props.contextMenuHidden,
  selection: screen.getByText('The bid').props.selectable,
});

it('takes menus and selection from what is already open when copying is forbidden', async () => {
  const { session } = renderBoth();
  expect(ways()).toEqual({ menu: true, selection: true });
  await act(async () => session.store.setState({ policy: { copyPasteAllowed: false } }));
  expect(ways()).toEqual({ menu: false, selection: false });
});

it('has Share taken off the menu of every field and selectable text', () => {
  const confine = jest.spyOn(renderBoth().device.clipboard, 'confine');
  fireEvent(screen.getByLabelText('Subject'), 'layout', { nativeEvent: { target: 12 } });
  fireEvent(screen.getByText('The bid'), 'layout', { nativeEvent: { target: 14 } });
  expect(confine.mock.calls).toEqual([[12], [14]]);
});
