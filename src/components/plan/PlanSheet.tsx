import { format } from 'date-fns/format';
import { useEffect } from 'react';

import { Banner, type BannerProps } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { Sheet } from '@/src/components/controls/Sheet';
import { useServices, useStoreValue } from '@/src/hooks/useAppContext';
import type { BillingOutcome } from '@/src/stores/entitlementStore';

import { PlanCard } from './PlanCard';

const OUTCOME_BANNERS: Record<BillingOutcome, BannerProps> = {
  purchased: { icon: 'checkCircle', message: 'Thank you. Your exports are now ad-free.' },
  restored: { icon: 'checkCircle', message: 'Your ad-free plan is restored.' },
  cancelled: { message: 'Purchase cancelled. You have not been charged.' },
  nothingToRestore: {
    message: 'Nothing to restore. Check that you are signed in to the store account that bought the plan.',
  },
  unavailable: {
    isError: true,
    message: 'The store is unavailable, and your plan has not changed. Check your connection and try again.',
  },
};

const UNCONFIGURED_BANNER: BannerProps = {
  message:
    'This version of Stavelet shows no ads and is not connected to a store, so there is nothing to buy.',
};

export function PlanSheet() {
  const { isConfigured } = useServices().billing;
  const entitlement = useStoreValue('entitlement', (state) => state);
  const { plan, expiresAt, pendingAction, outcome, refreshEntitlement, clearOutcome } = entitlement;

  useEffect(() => {
    void refreshEntitlement();
    return clearOutcome;
  }, [refreshEntitlement, clearOutcome]);

  const footer = (
    <>
      {outcome && <Banner {...OUTCOME_BANNERS[outcome]} />}
      {plan === 'free' && (
        <Button
          label={pendingAction === 'purchase' ? 'Waiting for the store…' : 'Buy ad-free plan'}
          isBusy={pendingAction === 'purchase'}
          isDisabled={!isConfigured || pendingAction === 'restore'}
          onPress={entitlement.buyPlan}
        />
      )}
      <Button
        label="Restore purchases"
        variant="text"
        isBusy={pendingAction === 'restore'}
        isDisabled={!isConfigured || pendingAction === 'purchase'}
        onPress={entitlement.restorePurchases}
      />
    </>
  );
  const expiryText = expiresAt === undefined ? '' : ` Paid until ${format(expiresAt, 'PPP')}.`;

  return (
    <Sheet title="Plan" footer={footer}>
      {!isConfigured && <Banner {...UNCONFIGURED_BANNER} />}
      <PlanCard
        plan="free"
        icon="note"
        description="One ad may show before a PDF, image or audio export, at most once in five minutes."
        isCurrent={plan === 'free'}
      />
      <PlanCard
        plan="adFree"
        icon="plan"
        description={`Every export starts at once, with no ad.${expiryText}`}
        isCurrent={plan === 'adFree'}
      />
      <Section title="In both plans">
        <RowGroup>
          <Row icon="library" title="As many scores as your device holds" />
          <Row icon="keyboard" title="Every instrument and notation tool" />
          <Row icon="share" title="Every export format" />
          <Row icon="offline" title="Writing and playback offline" />
        </RowGroup>
      </Section>
    </Sheet>
  );
}
