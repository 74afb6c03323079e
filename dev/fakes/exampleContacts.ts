/** Reserved example addresses. A release build reads the real ones from its configuration. */
export const EXAMPLE_CONTACTS = {
  privacyPolicyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};
