import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { PRO_FEATURES } from '@/hooks/pro/useOpenPro';

import { HolderView } from './HolderView';
import { OfferView } from './OfferView';
import { SuccessView } from './SuccessView';

export function ProScreen(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = PRO_FEATURES.find((name) => name === params.feature);
  const entitlement = useEntitlement();
  const [isNewHolder, setIsNewHolder] = useState(entitlement === null);

  if (entitlement === null) {
    return <OfferView feature={feature} />;
  }
  return isNewHolder ? (
    <SuccessView feature={feature} onShowAccessCode={() => setIsNewHolder(false)} />
  ) : (
    <HolderView entitlement={entitlement} />
  );
}
