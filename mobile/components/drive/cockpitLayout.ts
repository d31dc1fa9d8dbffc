import type { EdgeInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import type { Size } from '@/lib/map/camera';

/** The card at scale 1. */
const CARD = { width: 366, roomyWidth: 332, height: 270, heightWithTurns: 336 };
const MIN_WIDTH_BESIDE = 700;
const ROOMY_HEIGHT = 640;
const MAX_SCALE = 1.75;
const SHARE_BESIDE = 0.52;

export const MARGIN = spacing.between;

export interface CockpitLayout {
  beside: boolean;
  scale: number;
  bannerScale: number;
  /** The main figures must be set smaller to fit. */
  narrow: boolean;
  /** There is no height for a row of turn signals. */
  short: boolean;
  /** A banner of several lines would take too much of the map. */
  cramped: boolean;
  cardWidth: number;
  /** What the card hides of the map. It is constant, so the view holds still between lights. */
  covered: { left: number; bottom: number };
}

/** Where the card goes and how large it is. It never shrinks below its size on a phone. */
export function cockpitLayout(screen: Size, insets: EdgeInsets): CockpitLayout {
  const width = screen.width - insets.left - insets.right - 2 * MARGIN;
  const height = screen.height - insets.top - insets.bottom - 2 * MARGIN;
  const beside = screen.width > screen.height || screen.width >= MIN_WIDTH_BESIDE;
  const room = beside ? Math.max(300, width * SHARE_BESIDE) : width;
  const heightFit = height / CARD.heightWithTurns / (beside ? 1 : 2);
  const scale = Math.min(MAX_SCALE, Math.max(1, Math.min(room / CARD.width, heightFit)));
  const cardWidth = beside ? Math.min(room, CARD.width * scale) : width;
  const bannerScale = beside
    ? Math.max(1, Math.min(scale, (width - cardWidth) / CARD.width))
    : scale;
  const covered = beside
    ? { left: insets.left + MARGIN + cardWidth, bottom: insets.bottom }
    : { left: 0, bottom: insets.bottom + MARGIN + CARD.height * scale };
  return {
    beside,
    scale,
    bannerScale,
    short: heightFit < 1,
    cramped: height < ROOMY_HEIGHT,
    narrow: cardWidth < CARD.roomyWidth,
    cardWidth,
    covered,
  };
}
