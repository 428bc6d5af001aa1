/** A push as a stand-in provider received it, with the fields that APNs and FCM have in common. */
export interface ReceivedPush {
  provider: 'APNs' | 'FCM';
  token: string;
  title: string;
  body: string;
  /** What the app reads as `content.data`. */
  data: unknown;
  /** The whole request body. */
  payload: unknown;
}

export function formatPush({ provider, token, title, body }: ReceivedPush): string {
  return `${provider} push to …${token.slice(-6)}\n  ${title}\n  ${body}`;
}
