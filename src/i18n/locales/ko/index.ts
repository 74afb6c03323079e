import type { Translations } from '../../messageTypes';
import { accountMessages } from './account';
import { commonMessages } from './common';
import { errorsMessages } from './errors';
import { exportMessages } from './export';
import { hintsMessages } from './hints';
import { historyMessages } from './history';
import { libraryMessages } from './library';
import { notesMessages } from './notes';
import { proMessages } from './pro';
import { projectsMessages } from './projects';
import { resultsMessages } from './results';
import { reviewMessages } from './review';
import { reviewerMessages } from './reviewer';
import { settingsMessages } from './settings';
import { shareMessages } from './share';

export const ko: Translations = {
  account: accountMessages,
  common: commonMessages,
  errors: errorsMessages,
  export: exportMessages,
  hints: hintsMessages,
  history: historyMessages,
  library: libraryMessages,
  notes: notesMessages,
  pro: proMessages,
  projects: projectsMessages,
  results: resultsMessages,
  review: reviewMessages,
  reviewer: reviewerMessages,
  settings: settingsMessages,
  share: shareMessages,
};
