import { useContext } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { DIGIT, PIN_SIZES } from '@/constants/markers';
import { LastTouch, latLng } from './google';
import { KEEPS_ITS_PLACE, useOverlay } from './overlayPool';
import { DIGIT_IMAGES } from './pinImages';
import { PIN_TIERS, type MapPinProps } from './surface';

/** On iOS only `icon` is a plain bitmap, while `image` makes a view. Android has only `image`. */
const bitmap = (source: number) => (Platform.OS === 'ios' ? { icon: source } : { image: source });

/** A clear marker still takes taps, so one that is not in use waits far out at sea. */
const OUT_OF_THE_WAY = { lat: 0, lon: 0 };
const SLOTS_PER_TIER = 100_000;

/** A prepared image, with one more for each digit. No view is ever drawn into a marker. */
export function MapPin({ place, image, figure, tier, headingDeg, label, onPress }: MapPinProps) {
  const lastTouch = useContext(LastTouch)!;
  const { level, mostDigits } = PIN_TIERS[tier];
  const digits = [...String(figure ?? '')];
  const shift = (index: number) =>
    (image.figureX ?? 0) + (index - (digits.length - 1) / 2) * DIGIT.advance;

  useOverlay(tier, (shown, slotIndex) => {
    // Each pin has a height of its own, so that the figures of two that overlap never mix.
    const zIndex = 2 * (level * SLOTS_PER_TIER + slotIndex);
    const shared = {
      style: KEEPS_ITS_PLACE,
      coordinate: latLng(shown ? place : OUT_OF_THE_WAY),
      tracksViewChanges: false,
      onPress: shown && onPress ? () => void lastTouch().then(onPress) : undefined,
    };
    return (
      <>
        <Marker
          {...shared}
          {...bitmap(image.source)}
          accessibilityLabel={shown ? label : undefined}
          anchor={{ x: 0.5, y: image.headHeight ? 1 : 0.5 }}
          opacity={Number(shown)}
          zIndex={zIndex}
          flat={headingDeg !== undefined}
          rotation={headingDeg ?? 0}
        />
        {Array.from({ length: mostDigits }, (_, index) => (
          <Marker
            key={index}
            {...shared}
            {...bitmap(DIGIT_IMAGES[Number(digits[index] ?? 0)]!)}
            anchor={{ x: 0.5 - (digits[index] ? shift(index) : 0) / PIN_SIZES.digit.width, y: 0.5 }}
            opacity={Number(shown && index < digits.length)}
            zIndex={zIndex + 1}
          />
        ))}
      </>
    );
  });
  return null;
}
