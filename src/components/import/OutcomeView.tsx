import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { StatusView, type StatusViewProps } from '@/src/components/controls/StatusView';
import { getFormFactor } from '@/src/components/score-view/formFactor';

/** The end of a transfer. It appears without a touch, so a screen reader has to be told. */
export function OutcomeView(props: StatusViewProps) {
  const announcement = [props.title, props.message].join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  // The icon would push the buttons out of a short sheet.
  const hasIcon = getFormFactor(useWindowDimensions()) !== 'landscapePhone';
  return <StatusView {...props} icon={hasIcon ? props.icon : undefined} />;
}
