import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { DIGIT, PIN_SIZES } from '@/constants/markers';
import { latLng } from './google';
import { DIGIT_IMAGES } from './pinImages';
import type { MapPinProps } from './surface';

/** On iOS only `icon` is a plain bitmap, while `image` makes a view. Android has only `image`. */
const bitmap = (source: number) => (Platform.OS === 'ios' ? { icon: source } : { image: source });

/** A prepared image, with one more for each digit. No view is ever drawn into a marker. */
export function MapPin({ place, image, figure, level, headingDeg, label, onPress }: MapPinProps) {
  const shared = { coordinate: latLng(place), tracksViewChanges: false, onPress };
  const digits = [...String(figure ?? '')];
  const shift = (index: number) =>
    (image.figureX ?? 0) + (index - (digits.length - 1) / 2) * DIGIT.advance;

  return (
    <>
      <Marker
        {...shared}
        {...bitmap(image.source)}
        accessibilityLabel={label}
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={2 * level}
        flat={headingDeg !== undefined}
        rotation={headingDeg ?? 0}
      />
      {digits.map((digit, index) => (
        <Marker
          key={index}
          {...shared}
          {...bitmap(DIGIT_IMAGES[Number(digit)]!)}
          anchor={{ x: 0.5 - shift(index) / PIN_SIZES.digit.width, y: 0.5 }}
          zIndex={2 * level + 1}
        />
      ))}
    </>
  );
}
