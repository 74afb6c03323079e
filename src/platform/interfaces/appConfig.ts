/** The addresses that a build is configured with. */
export interface AppConfig {
  apiUrl: string;
  privacyPolicyUrl: string;
  /** Receives support requests and reports of content. */
  supportEmail: string;
}
