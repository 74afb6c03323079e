import {
  getVotingStatus,
  type ResultsOverview,
  type VotingStatus,
} from '@/services/results/resultsOverview';

import { useAccount } from '../account/useAccount';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

interface ShareAccess {
  votingStatus: VotingStatus;
  /** Also true for a signed-out host, whom the change asks to sign in. */
  canChangeShare: boolean;
}

export function useShareAccess(overview: ResultsOverview): ShareAccess {
  const { getTime } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const votingStatus = getVotingStatus(overview, getTime());
  const isOtherAccount = account !== null && account.userId !== overview.share?.hostUserId;
  return { votingStatus, canChangeShare: votingStatus === 'open' && isOnline && !isOtherAccount };
}
