import {
  createContext,
  memo,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { usePresence } from '@/lib/device/presence';

/**
 * react-native-maps 1.27 keeps track of a map's children only while they are added at the end.
 * Android leaves on the map for good one that is displaced by an insertion, added behind another
 * app or removed behind another tab. iOS turns a marker that is moved into its default red pin.
 * So the children are slots in a list that only grows: one that is done with is hidden and reused.
 */

/** For each overlay's `style`. React Native would otherwise order the children by `zIndex`. */
export const KEEPS_ITS_PLACE = { position: 'static', width: 0, height: 0 } as const;

/** Gives the same native children each time, with only their props changed. */
type Draw = (shown: boolean, slotIndex: number) => ReactNode;

interface SlotState {
  kind: string;
  use: 'shown' | 'hiding' | 'free';
  draw?: Draw;
}

type Slot = StoreApi<SlotState>;
type Slots = StoreApi<Slot[]>;

const Pool = createContext<Slots | null>(null);

function takeSlot(slots: Slots, kind: string) {
  const fits = (slot: SlotState) => slot.use === 'free' && slot.kind === kind;
  const reused = slots.getState().find((slot) => fits(slot.getState()));
  if (reused) {
    reused.setState({ use: 'shown' });
    return reused;
  }
  const added = createStore<SlotState>(() => ({ kind, use: 'shown' }));
  slots.setState((all) => [...all, added], true);
  return added;
}

/** Draws an overlay for as long as the caller is mounted. Overlays of one `kind` share slots. */
export function useOverlay(kind: string, draw: Draw) {
  const slots = useContext(Pool)!;
  const held = useRef<Slot>(null);
  useLayoutEffect(() => {
    const slot = takeSlot(slots, kind);
    held.current = slot;
    return () => slot.setState({ use: 'hiding' });
  }, [slots, kind]);
  useLayoutEffect(() => held.current?.setState({ draw }));
}

const DrawnSlot = memo(function DrawnSlot({ slot, index }: { slot: Slot; index: number }) {
  const { use, draw } = useStore(slot);
  // Reused before it was hidden, a marker would slide across an iPhone's map to its new place.
  useEffect(() => {
    if (use === 'hiding') slot.setState({ use: 'free' });
  }, [slot, use]);
  return draw?.(use === 'shown', index);
});

/** The only child of a Google map. Its own children draw through `useOverlay`. */
export function OverlayPool({ children }: { children: ReactNode }) {
  const [slots] = useState(() => createStore<Slot[]>(() => []));
  const onScreen = usePresence((presence) => presence.onScreen);
  return (
    <Pool value={slots}>
      {onScreen && children}
      {useStore(slots).map((slot, index) => (
        <DrawnSlot key={index} slot={slot} index={index} />
      ))}
    </Pool>
  );
}
