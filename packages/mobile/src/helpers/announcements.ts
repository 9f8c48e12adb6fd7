// Which announcements are current, and which of them are unread.
import type { Announcement } from '../services/api/types';

export function listUnexpiredAnnouncements(
  announcements: Announcement[],
  now: number,
): Announcement[] {
  return announcements.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
}

/** Keeps the list newest first, and ignores a repeated announcement. */
export function addAnnouncement(
  announcements: Announcement[],
  announcement: Announcement,
): Announcement[] {
  return [
    announcement,
    ...removeAnnouncement(announcements, announcement.id),
  ].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function removeAnnouncement(
  announcements: Announcement[],
  announcementId: string,
): Announcement[] {
  return announcements.filter(({ id }) => id !== announcementId);
}

export function countUnreadAnnouncements(
  announcements: Announcement[],
  readIds: string[],
  membershipId: string,
): number {
  return announcements.filter(
    ({ id, authorMembershipId }) =>
      authorMembershipId !== membershipId && !readIds.includes(id),
  ).length;
}
