import { RUN_OUTCOMES, type HistoryRun } from '@/database/historyRunRepository';
import type { Translate } from '@/i18n';

interface RunText {
  title: string;
  /** Empty when the title says everything. */
  detail: string;
}

function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

function describeDecisions(t: Translate, { photoCounts }: HistoryRun<'decision'>): RunText {
  const mainOutcome = RUN_OUTCOMES.find((outcome) => photoCounts[outcome] > 0) ?? 'keep';
  const details = (['undone', 'withdrawn'] as const)
    .filter((outcome) => outcome !== mainOutcome && photoCounts[outcome] > 0)
    .map((outcome) =>
      t(`history.decision.counts.${outcome}`, { photoCount: photoCounts[outcome] }),
    );
  return {
    title:
      photoCounts.keep > 0 && photoCounts.skip > 0
        ? t('history.decision.keptAndSkipped', photoCounts)
        : t(`history.decision.title.${mainOutcome}`, { count: photoCounts[mainOutcome] }),
    detail: joinDetails(details),
  };
}

function describeVotes(t: Translate, { photoCounts, payload }: HistoryRun<'vote'>): RunText {
  const { keep: keepCount, skip: skipCount, withdrawn: withdrawnCount } = photoCounts;
  const name = payload.reviewerName;
  const round = t('history.vote.round', { roundNumber: payload.roundNumber });
  if (keepCount + skipCount === 0) {
    return {
      title: t('history.vote.withdrawnTitle', { name, count: withdrawnCount }),
      detail: round,
    };
  }
  return {
    title: t('history.vote.title', { name, count: keepCount + skipCount }),
    detail: joinDetails([
      t('review.tally', { keepCount, skipCount }),
      withdrawnCount > 0 && t('history.vote.withdrawnCount', { photoCount: withdrawnCount }),
      round,
    ]),
  };
}

function describeAiRun(t: Translate, { payload }: HistoryRun<'ai_run'>): RunText {
  const { source, photoCount, blurryCount, similarGroupCount } = payload;
  return {
    title: t(`history.aiRun.${source}`),
    detail: joinDetails([
      t('common.photoCount', { count: photoCount }),
      blurryCount > 0 && t('history.aiRun.blurryCount', { count: blurryCount }),
      similarGroupCount > 0 && t('history.aiRun.groupCount', { count: similarGroupCount }),
    ]),
  };
}

function describeExport(t: Translate, { payload }: HistoryRun<'export'>): RunText {
  const { format, photoCount, omittedCount } = payload;
  return {
    title: t(`history.export.${format}`),
    detail: joinDetails([
      t('common.photoCount', { count: photoCount }),
      omittedCount > 0 && t('history.export.omittedCount', { photoCount: omittedCount }),
    ]),
  };
}

export function describeRun(t: Translate, run: HistoryRun): RunText {
  switch (run.type) {
    case 'decision':
      return describeDecisions(t, run);
    case 'vote':
      return describeVotes(t, run);
    case 'ai_run':
      return describeAiRun(t, run);
    case 'export':
      return describeExport(t, run);
  }
}
