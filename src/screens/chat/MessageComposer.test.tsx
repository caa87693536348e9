import { MAX_MESSAGE_LENGTH } from '@lamplight/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { MessageComposer } from './MessageComposer';

async function typeAndSend(text) {
  const onSend = jest.fn();
  await renderWithServices(<MessageComposer isReadOnly={false} onSend={onSend} />, {
    profile: { role: 'parent' },
  });
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return onSend;
}

it('sends the trimmed text and clears the field', async () => {
  const onSend = await typeAndSend(' Namaste \n');
  expect(onSend).toHaveBeenCalledWith('Namaste');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not send blank text', async () => {
  expect(await typeAndSend(' \n')).not.toHaveBeenCalled();
});

it('sends a text of MAX_MESSAGE_LENGTH', async () => {
  expect(await typeAndSend('a'.repeat(MAX_MESSAGE_LENGTH))).toHaveBeenCalled();
});

it('refuses a longer text, and keeps it in the field', async () => {
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
  expect(await typeAndSend(text)).not.toHaveBeenCalled();
  expect(screen.getByText(/2001 of 2000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});
