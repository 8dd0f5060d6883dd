import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { Sheet } from '@/src/components/controls/Sheet';
import { useStores } from '@/src/hooks/useAppContext';
import type { ImportedScore } from '@/src/stores/importStore';

import { OutcomeView } from './OutcomeView';
import { formatCount } from './quantityText';

const REPORT_SECTIONS = [
  { key: 'dropped', title: 'Left out', icon: 'remove' },
  { key: 'changed', title: 'Changed', icon: 'edit' },
  { key: 'substitutions', title: 'Sounds', icon: 'volume' },
] as const;

export interface ImportResultSheetProps {
  score: ImportedScore;
}

export function ImportResultSheet({ score }: ImportResultSheetProps) {
  const { reset } = useStores().importing.getState();
  const sections = REPORT_SECTIONS.filter(({ key }) => score.report[key].length > 0);
  const size = `${formatCount(score.partCount, 'part')} · ${formatCount(score.measureCount, 'measure')}`;
  const outcome = score.isReplacement
    ? 'Replaced. The earlier state is in Version History.'
    : `Added to your Library with ${sections.length === 0 ? 'nothing left out' : 'the differences below'}.`;

  const openScore = () => {
    // "Open with" can put this sheet above the Editor of another score.
    router.dismissTo('/');
    router.navigate({ pathname: '/score/[scoreId]', params: { scoreId: score.id } });
  };

  return (
    <Sheet title="Imported" onBack={reset} footer={<Button label="Open score" onPress={openScore} />}>
      <View style={sections.length === 0 && styles.centered}>
        <OutcomeView icon="checkCircle" title={score.title} message={`${size}\n${outcome}`} />
      </View>
      {sections.map(({ key, title, icon }) => (
        <Section key={key} title={title}>
          <RowGroup>
            {score.report[key].map((entry, index) => (
              <Row key={index} icon={icon} title={entry} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1 },
});
