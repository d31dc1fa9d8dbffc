/** `symbol` is the SF Symbol for the native bar on iOS. */
export const TABS = [
  { name: 'drive', icon: 'navigation-variant', symbol: 'location.north.fill' },
  { name: 'info', icon: 'information', symbol: 'info.circle.fill' },
  { name: 'parking', icon: 'parking', symbol: 'parkingsign' },
  { name: 'more', icon: 'dots-horizontal-circle', symbol: 'ellipsis.circle.fill' },
] as const;
