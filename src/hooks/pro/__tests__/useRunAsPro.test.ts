import { renderHook } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

import { useRunAsPro } from '../useRunAsPro';

const mockRouter = { navigate: jest.fn(), push: jest.fn() };
jest.mock('expo-router', () => ({ useRouter: () => mockRouter }));

function runFailingAction(error: ApiError): Promise<boolean> {
  const runAsPro = renderHook(() => useRunAsPro('cloudAi')).result.current;
  return runAsPro(() => Promise.reject(error));
}

describe('useRunAsPro', () => {
  it('opens Pro on pro_required', async () => {
    await runFailingAction(new ApiError('pro_required', 403, 'Pro has ended'));

    expect(mockRouter.navigate).toHaveBeenCalledWith({
      pathname: '/pro',
      params: { feature: 'cloudAi' },
    });
  });

  it('opens sign-in on unauthorized', async () => {
    await runFailingAction(new ApiError('unauthorized', 401, 'The session has ended'));

    expect(mockRouter.push).toHaveBeenCalledWith('/sign-in');
  });

  it('rethrows any other error', async () => {
    const error = new ApiError('timeout', null, 'Timeout');

    await expect(runFailingAction(error)).rejects.toBe(error);
  });
});
