import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderProject } from './renderProject';

function renderGrid() {
  return renderProject({ photoCount: 4, subpath: '/grid' });
}

function selectByLongPress(label: string) {
  fireEvent(screen.getByLabelText(label), 'longPress');
}

describe('GridScreen', () => {
  it('titles a scene with its time and photo count', async () => {
    await renderGrid();

    expect(screen.getByText(/^12:00\sPM · 4 photos$/)).toBeOnTheScreen();
  });

  it('opens the pager at a tapped photo', async () => {
    await renderGrid();

    await pressControl('Photo 3, Undecided');

    expect(screen.getByLabelText('Photo 3 of 4, Undecided')).toBeOnTheScreen();
  });

  it('skips a selected scene', async () => {
    await renderGrid();
    await pressControl('Select');
    await pressControl(/^Select scene/);

    await pressControl('Skip');

    expect(screen.getByLabelText('Skipped 4')).toBeOnTheScreen();
  });

  it('clears the decisions of the selection', async () => {
    const { updatePhoto } = await renderGrid();
    updatePhoto(1, { decision: 'keep' });
    selectByLongPress('Photo 2, Kept');

    await pressControl('Clear decisions');

    expect(screen.getByLabelText('Photo 2, Undecided')).toBeOnTheScreen();
  });

  it('does not decide a selected photo that the filter hides', async () => {
    const { updatePhoto } = await renderGrid();
    updatePhoto(1, { decision: 'keep' });
    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Undecided 3');

    await pressControl('Skip');

    expect(screen.getByLabelText('Kept 1')).toBeOnTheScreen();
  });

  it('keeps the selection when the save fails', async () => {
    const { services } = await renderGrid();
    selectByLongPress('Photo 2, Undecided');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('Keep');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('removes the Undo toast when the pager opens', async () => {
    await renderGrid();
    selectByLongPress('Photo 2, Undecided');
    await pressControl('Keep');
    expect(screen.getByText('Kept 1 photo')).toBeOnTheScreen();

    await pressControl('Photo 3, Undecided');

    expect(screen.queryByText('Kept 1 photo')).toBeNull();
  });

  it('links to Add photos', async () => {
    const { getPathname, projectId } = await renderGrid();

    await pressControl('Add photos');

    expect(getPathname()).toBe(`/projects/${projectId}/add-photos`);
  });
});
