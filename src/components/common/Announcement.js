import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Type from './Type';

/** Text that a screen reader speaks as soon as it appears. */
export default function Announcement({ message, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Type role="alert" {...props}>
      {message}
    </Type>
  );
}
