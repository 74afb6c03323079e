import { fireEvent, screen } from '@testing-library/react-native';

import { Button, TextField } from '@/components/ui';
import { renderComponent } from '@test/support/renderApp';

import { useAsyncAction } from '../useAsyncAction';

const ERROR_MESSAGE = 'Something went wrong. Please try again.';

interface SaveExampleProps {
  action: () => Promise<unknown>;
  errorDisplay?: 'inline';
}

function SaveExample({ action, errorDisplay }: SaveExampleProps) {
  const { runAction, errorMessage } = useAsyncAction(action, { errorDisplay });
  return (
    <>
      {errorDisplay && <TextField label="Title" value="" errorMessage={errorMessage} />}
      <Button label="Save" onPress={runAction} />
    </>
  );
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('useAsyncAction', () => {
  it('ignores a second call while the first is pending', async () => {
    const action = jest.fn(() => new Promise(() => {}));
    await renderComponent(<SaveExample action={action} />);

    pressSave();
    pressSave();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('shows a failure as a toast', async () => {
    await renderComponent(<SaveExample action={() => Promise.reject(new Error('Write failed'))} />);

    pressSave();

    expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('shows no toast for an inline failure', async () => {
    await renderComponent(
      <SaveExample
        action={() => Promise.reject(new Error('Write failed'))}
        errorDisplay="inline"
      />,
    );

    pressSave();

    expect(await screen.findAllByText(ERROR_MESSAGE)).toHaveLength(1);
  });
});
