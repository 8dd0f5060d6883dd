import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StatusView, type StatusViewProps } from './StatusView';

/** The end of a job. It appears without a touch, so it is announced to a screen reader. */
export function OutcomeView(props: StatusViewProps) {
  const announcement = [props.title, props.message].join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return <StatusView {...props} />;
}
