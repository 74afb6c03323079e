export interface SystemNotice {
  title: 'Share sheet' | 'Settings' | 'Limited access' | 'Link';
  text: string;
}

/** A banner that stands in for system UI that a browser lacks. */
export interface SystemNotices {
  showNotice(notice: SystemNotice): void;
  /** Returns the notices shown since the page loaded, oldest first. */
  listNotices(): SystemNotice[];
}

const NOTICE_DURATION_MS = 4000;

export function createSystemNotices(): SystemNotices {
  const notices: SystemNotice[] = [];
  return {
    listNotices: () => notices,
    showNotice(notice) {
      notices.push(notice);
      const banner = document.createElement('div');
      banner.className = 'system-notice';
      // CSS renders these attributes, so that a test's text locator matches only the app's text.
      Object.assign(banner.dataset, notice);
      document.body.append(banner);
      setTimeout(() => banner.remove(), NOTICE_DURATION_MS);
    },
  };
}
