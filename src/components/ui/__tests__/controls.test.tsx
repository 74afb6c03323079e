import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { renderComponent } from '@test/support/renderApp';

import {
  AvatarStack,
  Button,
  CodeField,
  Dialog,
  LoadStateView,
  ProgressBar,
  SwitchRow,
  TextField,
} from '..';

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('counts an emoji as one character', async () => {
    await renderComponent(<TextField label="Name" value="Zoë 🎉" characterLimit={30} />);

    expect(screen.getByText('5/30')).toBeOnTheScreen();
  });

  it('shows its error as an alert', async () => {
    await renderComponent(<TextField label="Name" value="" errorMessage="Enter a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});

describe('CodeField', () => {
  it('extracts the digits of pasted text', async () => {
    const onChangeText = jest.fn();
    await renderComponent(
      <CodeField label="Code" value="" digitCount={6} onChangeText={onChangeText} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), 'Code: 123 456, valid for 10 minutes');

    expect(onChangeText).toHaveBeenCalledWith('123456');
  });
});

describe('SwitchRow', () => {
  it('reports the opposite value when pressed', async () => {
    const onChange = jest.fn();
    await renderComponent(<SwitchRow label="Suggestions" isOn={false} onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Suggestions', checked: false }));

    expect(onChange).toHaveBeenCalledWith(true);
  });

  it('plays the selection haptic when pressed', async () => {
    const { platform } = await renderComponent(
      <SwitchRow label="Suggestions" isOn={false} onChange={jest.fn()} />,
    );
    const playEffect = jest.spyOn(platform.haptics, 'playEffect');

    fireEvent.press(screen.getByRole('switch'));

    expect(playEffect).toHaveBeenCalledWith('selection');
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.666, 67],
    [1.2, 100],
    [NaN, 0],
  ])('announces fraction %d as %d percent', async (fraction, now) => {
    await renderComponent(<ProgressBar label="Upload" fraction={fraction} />);

    expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now });
  });
});

describe('AvatarStack', () => {
  it('counts the names that it has no room for', async () => {
    await renderComponent(<AvatarStack names={['Ana', 'Ben', 'Cleo', 'Dan', 'Eva']} />);

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });
});

describe('Dialog', () => {
  it('ignores the hardware back button while pending', async () => {
    const onCancel = jest.fn();
    await renderComponent(
      <Dialog
        isOpen
        isPending
        title="Delete?"
        message=""
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByText('Delete?'), 'requestClose');

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('LoadStateView', () => {
  it('announces its skeleton', async () => {
    await renderComponent(
      <LoadStateView state={{ status: 'loading' }}>{() => null}</LoadStateView>,
    );

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    const retryLoad = jest.fn();
    const error = new ApiError('timeout', null, 'Request timed out');
    await renderComponent(
      <LoadStateView state={{ status: 'failed', error, retryLoad }}>{() => null}</LoadStateView>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(retryLoad).toHaveBeenCalledTimes(1);
  });
});
