import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import type { SheetProps } from '@/src/components/controls/Sheet';
import { formatCount } from '@/src/data/quantityText';
import type { ImportedScore } from '@/src/stores/importStore';

const REPORT_SECTIONS = [
  { key: 'dropped', title: 'Left out', icon: 'remove' },
  { key: 'changed', title: 'Changed', icon: 'edit' },
  { key: 'substitutions', title: 'Sounds', icon: 'volume' },
] as const;

interface ImportResultProps {
  score: ImportedScore;
}

function ImportResult({ score }: ImportResultProps) {
  const sections = REPORT_SECTIONS.filter(({ key }) => score.report[key].length > 0);
  const size = `${formatCount(score.partCount, 'part')} · ${formatCount(score.measureCount, 'measure')}`;
  const outcome = score.isReplacement
    ? 'Replaced. The earlier state is in Version History.'
    : `Added to your Library with ${sections.length === 0 ? 'nothing left out' : 'the differences below'}.`;
  return (
    <>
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
    </>
  );
}

function openScore(scoreId: string): void {
  // "Open with" can put this sheet above the Editor of another score.
  router.dismissTo('/');
  router.navigate({ pathname: '/score/[scoreId]', params: { scoreId } });
}

export function createImportResultPage(score: ImportedScore, onBack: () => void): SheetProps {
  return {
    pageKey: 'result',
    title: 'Imported',
    onBack,
    footer: <Button label="Open score" onPress={() => openScore(score.id)} />,
    children: <ImportResult score={score} />,
  };
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1 },
});
