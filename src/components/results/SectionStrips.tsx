import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResultSections } from '@/hooks/results/useResultSections';
import { useSectionActions } from '@/hooks/results/useSectionActions';
import { RESULT_SECTIONS } from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { SPACING } from '@/theme';

import { AskAgainSheet } from './AskAgainSheet';
import { BulkDecisionDialog } from './BulkDecisionDialog';
import { SectionStrip } from './SectionStrip';

export function SectionStrips({ overview }: { overview: ResultsOverview }): ReactNode {
  const sections = useResultSections(overview);
  const actions = useSectionActions(overview, sections);

  return (
    <View style={styles.sections}>
      {RESULT_SECTIONS.map((section) => (
        <SectionStrip
          key={section}
          section={section}
          photoIds={sections[section]}
          action={actions.findAction(section)}
        />
      ))}
      <BulkDecisionDialog actions={actions.bulkDecision} />
      <AskAgainSheet
        isOpen={actions.isAskingAgain}
        overview={overview}
        sections={sections}
        onClose={actions.closeAskAgain}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.xs, marginTop: -SPACING.md } });
