import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StatusView, type StatusViewProps } from '@/src/components/controls/StatusView';

/** The end of a transfer. It appears without a touch, so a screen reader has to be told. */
export function OutcomeView(props: StatusViewProps) {
  const announcement = [props.title, props.message].join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return <StatusView {...props} />;
}
