import { screen } from 'expo-router/testing-library';

import { AD_FREE_ENTITLEMENT } from '@/testing/plan';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp } from '@/testing/renderApp';

it('shows the ad-free plan after a purchase', async () => {
  await renderApp('/plan');

  await pressControl('button', 'Buy ad-free plan');

  expect(screen.getByLabelText('Ad-free, your plan')).toBeOnTheScreen();
});

it('disables both buttons during a purchase', async () => {
  const { services } = await renderApp('/plan');
  services.billing.buyPlan.mockReturnValue(new Promise(() => {}));

  await pressControl('button', 'Buy ad-free plan');

  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

it('reports a cancelled purchase', async () => {
  const { services } = await renderApp('/plan');
  services.billing.buyPlan.mockResolvedValue('cancelled');

  await pressControl('button', 'Buy ad-free plan');

  expect(screen.getByRole('alert')).toHaveTextContent(/Purchase cancelled/);
});

it('reports an unreachable store', async () => {
  const { services } = await renderApp('/plan');
  services.billing.buyPlan.mockRejectedValue(new Error('unreachable'));

  await pressControl('button', 'Buy ad-free plan');

  expect(screen.getByRole('alert')).toHaveTextContent(/The store is unavailable/);
});

it('restores an earlier purchase', async () => {
  const { services } = await renderApp('/plan');
  services.billing.restorePurchases.mockResolvedValue(AD_FREE_ENTITLEMENT);

  await pressControl('button', 'Restore purchases');

  expect(screen.getByLabelText('Ad-free, your plan')).toBeOnTheScreen();
});

it('reports that there is nothing to restore', async () => {
  await renderApp('/plan');

  await pressControl('button', 'Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
});

it('says that a build without a store has nothing to buy', async () => {
  const app = await createTestApp();
  app.services.billing.isConfigured = false;

  await renderApp('/plan', app);

  expect(screen.getByRole('alert')).toHaveTextContent(/shows no ads and is not connected to a store/);
  expect(screen.getByRole('button', { name: 'Buy ad-free plan' })).toBeDisabled();
});
