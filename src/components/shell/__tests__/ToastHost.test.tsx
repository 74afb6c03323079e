import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import type { Toast } from '@/store/overlayStore';
import { renderComponent } from '@test/support/renderApp';

function ToastExample({ toast }: { toast: Toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

async function renderToast(toast: Toast) {
  await renderComponent(<ToastExample toast={toast} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

describe('ToastHost', () => {
  it('removes a toast after 3 seconds', async () => {
    await renderToast({ message: 'Link copied' });

    act(() => jest.advanceTimersByTime(3000));

    expect(screen.queryByText('Link copied')).toBeNull();
  });

  it('keeps a toast with Undo for longer', async () => {
    await renderToast({ message: 'Skipped', onUndo: jest.fn() });

    act(() => jest.advanceTimersByTime(6000));

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('calls onUndo and removes the toast when Undo is pressed', async () => {
    const onUndo = jest.fn();
    await renderToast({ message: 'Skipped', onUndo });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Skipped')).toBeNull();
  });
});
