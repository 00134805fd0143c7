/** The three ids on Apple's API page. */
export interface CredentialIds {
  clientId: string;
  teamId: string;
  keyId: string;
}

/** Lives in the keychain only: never in Redux, stored records, route params, errors or logs. */
export interface Credentials extends CredentialIds {
  privateKeyPem: string;
}
