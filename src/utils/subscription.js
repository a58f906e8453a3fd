import dayjs from 'dayjs';

export function isSubscriptionActive({ tier, proExpiresAt }, now) {
  return tier === 'pro' && dayjs(now).isBefore(proExpiresAt);
}
