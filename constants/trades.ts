/** The built-in trades. Any other value of a `trade` field is a name that the company chose. */
export const TRADE_KEYS = [
  "painting",
  "tiling",
  "drywall",
  "flooring",
  "electrical",
  "plumbing",
  "carpentry",
  "roofing",
  "masonry",
  "landscaping",
] as const;

export type TradeKey = (typeof TRADE_KEYS)[number];

export function isTradeKey(trade: string): trade is TradeKey {
  return TRADE_KEYS.some((key) => key === trade);
}
