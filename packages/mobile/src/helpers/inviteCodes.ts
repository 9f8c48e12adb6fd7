// Invite codes as they are typed, shown and linked.

export const INVITE_CODE_LENGTH = 8;

export function normalizeInviteCode(text: string): string {
  return text
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH);
}

/** Splits the code into two groups of four characters. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`.trim();
}

/** React Native's URL class cannot parse a custom scheme. */
export function parseInviteLink(url: string): string | null {
  return /^vozi:\/\/join\/(\w{8})\b/i.exec(url)?.[1]?.toUpperCase() ?? null;
}
