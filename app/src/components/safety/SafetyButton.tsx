import { useState } from 'react';
import { IconButton, type IconName } from '../ui';
import { SafetyMenu, type SafetyMenuProps } from './SafetyMenu';

interface SafetyButtonProps extends Pick<SafetyMenuProps, 'target' | 'member' | 'onBlocked'> {
  icon: IconName;
  /** The accessible label. */
  label?: string;
}

/** An icon button that opens the Report and Block menu. */
export function SafetyButton({ icon, label = 'Report or block', ...menuProps }: SafetyButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <SafetyMenu {...menuProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
