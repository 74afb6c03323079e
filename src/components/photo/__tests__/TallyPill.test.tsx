import { renderComponent } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

import { COLORS } from '@/theme';

import { TallyPill } from '../TallyPill';

describe('TallyPill', () => {
  it('highlights a keep majority', async () => {
    await renderComponent(<TallyPill keepCount={3} skipCount={1} />);

    expect(screen.getByText('3')).toHaveStyle({ color: COLORS.light.keepText });
  });

  it('shows a tie as neutral', async () => {
    await renderComponent(<TallyPill keepCount={2} skipCount={2} />);

    for (const count of screen.getAllByText('2')) {
      expect(count).toHaveStyle({ color: COLORS.light.textSecondary });
    }
  });
});
