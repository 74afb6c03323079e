import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { ForcedDarkTheme } from '@/theme';
import { pressButton } from '@test/support/pressButton';
import { renderComponent } from '@test/support/renderApp';

import { Button, Sheet, TextField } from '..';

function RenameExample() {
  const [isOpen, setIsOpen] = useState(false);
  const [title, setTitle] = useState('Wedding');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Rename" onClose={() => setIsOpen(false)}>
        <TextField label="Title" value={title} onChangeText={setTitle} />
        <Button label="Clear" onPress={() => setTitle('')} />
      </Sheet>
    </>
  );
}

describe('Sheet', () => {
  it('renders no content while closed', async () => {
    await renderComponent(<RenameExample />);

    expect(screen.queryByText('Rename')).toBeNull();
  });

  it('opens again after it was closed', async () => {
    await renderComponent(<RenameExample />);
    await pressButton('Open');
    await pressButton('Close');

    await pressButton('Open');

    expect(screen.getByText('Rename')).toBeOnTheScreen();
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderComponent(<RenameExample />);

    await pressButton('Open');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('uses the dark theme of the screen that opened it', async () => {
    await renderComponent(
      <ForcedDarkTheme>
        <RenameExample />
      </ForcedDarkTheme>,
    );

    await pressButton('Open');

    expect(screen.getByText('Rename')).toHaveStyle({ color: '#F9F8F6' });
  });

  it('replaces typed text when the caller changes the value', async () => {
    await renderComponent(<RenameExample />);
    await pressButton('Open');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Birthday');

    await pressButton('Clear');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  if (Platform.OS === 'android') {
    it('closes on the hardware back button', async () => {
      await renderComponent(<RenameExample />);
      await pressButton('Open');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByText('Rename')).toBeNull();
    });
  }
});
