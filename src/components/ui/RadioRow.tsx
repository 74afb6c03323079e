import type { ReactNode } from 'react';

import { useSelectionHaptic } from '@/hooks/useSelectionHaptic';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Pick<
  RowProps,
  'label' | 'description' | 'value' | 'icon' | 'leading' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactNode {
  const handlePress = useSelectionHaptic(onPress);
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textSecondary" />
  );
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={indicator}
      onPress={handlePress}
      {...rowProps}
    />
  );
}
