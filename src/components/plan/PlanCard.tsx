import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Badge } from '@/src/components/controls/Badge';
import { Card } from '@/src/components/controls/Card';
import { Icon } from '@/src/components/controls/Icon';
import { PLAN_NAMES } from '@/src/data/planText';
import { colors, spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';
import type { Entitlement } from '@/src/types/planServices';

export interface PlanCardProps {
  plan: Entitlement['plan'];
  icon: IconName;
  description: string;
  isCurrent: boolean;
}

export function PlanCard({ plan, icon, description, isCurrent }: PlanCardProps) {
  const name = PLAN_NAMES[plan];
  return (
    <Card
      accessible
      aria-label={isCurrent ? `${name}, your plan` : name}
      accessibilityHint={description}
      style={[styles.card, isCurrent && styles.current]}
    >
      <View style={styles.header}>
        <Icon name={icon} color="accent" />
        <AppText variant="title" style={styles.name}>
          {name}
        </AppText>
        {isCurrent && <Badge text="Your plan" />}
      </View>
      <AppText variant="detail" color="textSecondary">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: colors.transparent },
  current: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  name: { flex: 1 },
});
