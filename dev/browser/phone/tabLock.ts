/** After a reload, the previous document may hold the lock for a moment. */
const MESSAGE_DELAY_MS = 500;

const MESSAGE_HTML = `
  <h1>Shortroll is open in another tab</h1>
  <p>Only one tab can use this phone's database. Close the other tab to continue here.</p>
  <p>For a second phone, open this address in a private window or another browser profile.</p>`;

/** Resolves once no other tab runs the app, because expo-sqlite opens its file exclusively. */
export async function acquireTabLock(): Promise<void> {
  const message = document.createElement('main');
  message.className = 'second-tab-message';
  message.innerHTML = MESSAGE_HTML;
  const timer = setTimeout(() => document.body.append(message), MESSAGE_DELAY_MS);

  await new Promise<void>((resolve) => {
    void navigator.locks.request('shortroll-database', () => {
      resolve();
      // The lock is held until this promise settles, which is never, or the document unloads.
      return new Promise(() => {});
    });
  });
  clearTimeout(timer);
  message.remove();
}
