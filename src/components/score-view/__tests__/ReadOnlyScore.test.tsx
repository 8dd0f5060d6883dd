import { render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/src/components/AppProviders';
import { buildScore } from '@/src/score/buildScore';
import { createTestApp } from '@/testing/renderApp';

import { MAX_SVG_SIZE } from '../DrawingView';
import { ReadOnlyScore, type ReadOnlyScoreProps } from '../ReadOnlyScore';

async function renderScore(props: Omit<ReadOnlyScoreProps, 'label'>): Promise<void> {
  render(
    <AppProviders context={await createTestApp()}>
      <ReadOnlyScore label="Notation" {...props} />
    </AppProviders>,
  );
}

it('highlights the marked measures', async () => {
  const score = buildScore([{ instrument: 'flute', staves: ['C5/1 | D5/1 | E5/1'] }]);

  await renderScore({ score, markedMeasureIds: new Set([score.measures[0].id, score.measures[2].id]) });

  expect(screen.getAllByTestId('marked-measure')).toHaveLength(2);
});

it('cuts a tall system into tiles that Android can draw', async () => {
  await renderScore({
    score: buildScore(Array(18).fill({ instrument: 'violin', staves: ['C5/1'] })),
    isInline: true,
  });

  const heights = screen.getAllByTestId('system-tile').map((tile) => Number(tile.props.height));

  expect(heights.length).toBeGreaterThan(1);
  expect(Math.max(...heights)).toBeLessThanOrEqual(MAX_SVG_SIZE.height + 1);
});
