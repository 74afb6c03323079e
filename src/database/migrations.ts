import { EXPORT_TABLES } from './initialSchema/exportTables';
import { HINT_TABLES } from './initialSchema/hintTables';
import { HISTORY_TABLES } from './initialSchema/historyTables';
import { JOINED_REVIEW_TABLES } from './initialSchema/joinedReviewTables';
import { PROJECT_TABLES } from './initialSchema/projectTables';
import { SETTING_TABLES } from './initialSchema/settingTables';
import { SHARE_TABLES } from './initialSchema/shareTables';

const INITIAL_SCHEMA = [
  SETTING_TABLES,
  PROJECT_TABLES,
  HINT_TABLES,
  HISTORY_TABLES,
  EXPORT_TABLES,
  SHARE_TABLES,
  JOINED_REVIEW_TABLES,
].join('\n');

/** The script at index n upgrades `user_version` n to n + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
