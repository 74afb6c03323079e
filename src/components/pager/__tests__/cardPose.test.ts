import { getCardPose, type StackMotion } from '../cardPose';

const AT_REST: StackMotion = {
  activeIndex: 5,
  dragX: 0,
  exit: { startX: 0, direction: 1 },
  exitProgress: 1,
};

describe('getCardPose', () => {
  it('shows only the active card at rest', () => {
    const opacities = [4, 5, 6, 7].map((index) => getCardPose(index, AT_REST, 400).opacity);

    expect(opacities).toEqual([0, 1, 0, 0]);
  });

  it('fades the next card in during a drag', () => {
    expect(getCardPose(6, { ...AT_REST, dragX: -150 }, 400).opacity).toBe(0.5);
  });

  it.each([5, 6])('keeps the pose of card %i at the moment of release', (index) => {
    const dragged = { ...AT_REST, dragX: 150 };
    const exit = { startX: 150, direction: 1 };
    const released = { activeIndex: 6, dragX: 0, exit, exitProgress: 0 };

    expect(getCardPose(index, released, 400)).toEqual(getCardPose(index, dragged, 400));
  });
});
