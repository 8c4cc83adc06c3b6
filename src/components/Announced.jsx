import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Label } from './Label';

/** Text that a screen reader says when it appears or changes. */
export const Announced = ({ isSilent, children, ...props }) => {
  useEffect(() => {
    if (!isSilent) AccessibilityInfo.announceForAccessibility(children);
  }, [children, isSilent]);

  return (
    <Label role={props.tone === 'error' ? 'alert' : 'status'} {...props}>
      {children}
    </Label>
  );
};
