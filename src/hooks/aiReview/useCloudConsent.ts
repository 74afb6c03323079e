import { useState } from 'react';

import { useRunAsPro } from '@/hooks/pro/useRunAsPro';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { CloudPlan } from '@/services/cloudAnalysis/cloudPlan';

export interface CloudConsent {
  /** Stays set while the sheet closes. */
  plan: CloudPlan | null;
  isOpen: boolean;
  /** Loads the plan for the given photo ids, and then opens the sheet. */
  request: AsyncAction<[photoIds: readonly string[]]>;
  confirmConsent: () => void;
  dismissConsent: () => void;
}

export function useCloudConsent(projectId: string): CloudConsent {
  const { cloudAnalysis } = useServices();
  const runAsPro = useRunAsPro('cloudAi');
  const [plan, setPlan] = useState<CloudPlan | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const request = useAsyncAction((photoIds: readonly string[]) =>
    runAsPro(async () => {
      setPlan(await cloudAnalysis.planAnalysis(projectId, photoIds));
      setIsOpen(true);
    }),
  );

  const confirmation = useAsyncAction(async () => {
    // A closing sheet still takes presses.
    if (isOpen && plan) {
      setIsOpen(false);
      await cloudAnalysis.startAnalysis(projectId, plan);
    }
  });

  return {
    plan,
    isOpen,
    request,
    confirmConsent: confirmation.runAction,
    dismissConsent: () => setIsOpen(false),
  };
}
