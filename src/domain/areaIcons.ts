/** The MaterialIcons that an area may have. The first stands in where none is chosen. */
export const AREA_ICONS = [
  "category",
  "account-balance",
  "account-balance-wallet",
  "agriculture",
  "apartment",
  "balance",
  "campaign",
  "computer",
  "directions-bus",
  "eco",
  "flag",
  "gavel",
  "groups",
  "handshake",
  "health-and-safety",
  "insights",
  "lock",
  "policy",
  "public",
  "school",
  "security",
  "shopping-cart",
  "translate",
  "volunteer-activism",
] as const;
export type AreaIcon = (typeof AREA_ICONS)[number];

/** A newer server may name an icon that this app does not know. */
export function iconOfArea(area?: { icon?: string }): AreaIcon {
  return AREA_ICONS.find((icon) => icon === area?.icon) ?? AREA_ICONS[0];
}
