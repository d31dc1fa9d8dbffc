import {
  approachesFor,
  type Approach,
  type Crossing,
  type Guidance,
  type SignalView,
} from '@tla/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useDrive } from '@/lib/drive/driveStore';
import { signalView } from '@/lib/drive/loop';
import { approachesMet, mainRoad } from '@/lib/map/approaches';
import { useSettings } from '@/lib/stores';
import { crossingName, signalSpoken } from '@/lib/wording/card';
import { MapPin } from './MapPin';
import { PIN_IMAGES } from './pinImages';
import type { PinProps } from './pins';
import { fitsPin } from './surface';

interface Props extends PinProps {
  crossing: Crossing;
  /** Near enough to read a number on. */
  near: boolean;
  atTheWheel: boolean;
}

/** Null where no signal of this crossing is the driver's. The next light repeats the card. */
function signalAt(
  guidance: Guidance,
  usable: Approach[],
  { crossing, atTheWheel }: Props,
): SignalView | null {
  if (guidance.crossing?.id === crossing.id) {
    const { phase, countdownS, countdownStale, silence } = guidance;
    return {
      phase: phase ?? 'unknown',
      countdownS,
      countdownStale,
      giveWay: silence === 'giveWay',
    };
  }
  const approaches = atTheWheel ? approachesMet(usable, guidance.position) : mainRoad(usable);
  return approaches.length > 0 ? signalView(approaches) : null;
}

function lampView(guidance: Guidance, usable: Approach[], props: Props) {
  const { crossing, near, atTheWheel } = props;
  const signal = signalAt(guidance, usable, props);
  const large = guidance.crossing?.id === crossing.id || (near && (!atTheWheel || signal !== null));
  return {
    large,
    phase: signal?.phase ?? 'unknown',
    countdownS: large && signal && !signal.countdownStale ? signal.countdownS : null,
    countdownStale: signal?.countdownStale ?? false,
    giveWay: signal?.giveWay ?? false,
  };
}

/** Redraws only when its own lamp or number changes. */
export const CrossingPin = memo(function CrossingPin(props: Props) {
  const { crossing, open } = props;
  const { t } = useTranslation();
  const vehicle = useSettings((settings) => settings.vehicle);
  const usable = approachesFor(crossing, vehicle);
  const { large, ...signal } = useDrive(
    useShallow(({ guidance }) => lampView(guidance, usable, props)),
  );
  const tier = large ? 'lamp' : 'dot';
  const look = signal.countdownStale ? 'delayed' : signal.phase;
  const state = crossing.centralized ? signalSpoken(signal) : t('drive.silence.uncovered.words');
  return (
    <MapPin
      place={crossing}
      image={PIN_IMAGES[`${tier}-${crossing.centralized ? look : 'uncovered'}`]}
      figure={crossing.centralized && fitsPin(signal.countdownS, tier) ? signal.countdownS : null}
      tier={tier}
      label={`${crossingName(crossing)}: ${state}`}
      onPress={open && ((touched) => open({ sheet: 'crossing', id: crossing.id }, touched))}
    />
  );
});
