// react-native-maps 1.27 with Google's map. Whatever the native map would show is a plain view,
// so that tests can find and press it. That includes what the library leaves behind by mistake.
import {
  createContext,
  Profiler,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const camera = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  coordinateForPoint: jest.fn(),
};

/** Android takes the map's view off the window while another tab is open. */
export const mapWindow = { detached: false };

/** React Native hands over children sorted by `zIndex`, unless they are positioned statically. */
const sortKey = ({ props }) =>
  StyleSheet.flatten(props.style)?.position === 'static' ? 0 : (props.zIndex ?? 0);

/** MapView.java: `safeAddFeature`, `removeFeatureAt` and `onDetachedFromWindow`. */
function androidMap(painted) {
  const features = [];
  return {
    insert(child, index) {
      painted.add(child);
      if (AppState.currentState !== 'background') features[index] = child;
    },
    remove(child) {
      if (mapWindow.detached || !features.includes(child)) return;
      features.splice(features.indexOf(child), 1);
      painted.delete(child);
    },
  };
}

/** AIRGoogleMapMarker.m: `didInsertInMap` makes a new marker, and does not give it the icon. */
function iosMap(painted) {
  const inserted = new WeakSet();
  return {
    insert(child) {
      if (inserted.has(child)) child.loseIcon(child.props.icon);
      inserted.add(child);
      painted.add(child);
    },
    remove: (child) => painted.delete(child),
  };
}

/** Takes each new list of children, and gives those that have gone but are still painted. */
function nativeChildren() {
  const painted = new Set();
  const map = (Platform.OS === 'ios' ? iosMap : androidMap)(painted);
  let before = [];
  return (children) => {
    const after = [...children].sort((a, b) => sortKey(a) - sortKey(b));
    const keptBefore = before.filter((child) => after.includes(child));
    const keptAfter = after.filter((child) => before.includes(child));
    const unmoved = new Set(keptBefore.filter((child, index) => child === keptAfter[index]));
    before.forEach((child) => unmoved.has(child) || map.remove(child));
    after.forEach((child, index) => unmoved.has(child) || map.insert(child, index));
    before = after;
    return [...painted].filter((child) => !after.includes(child));
  };
}

/** React does not tell the order of children, but runs their effects in it. */
const RollCall = createContext(null);

function Answer({ child }) {
  const roll = useContext(RollCall);
  useLayoutEffect(() => void roll.push(child.current), [roll, child]);
  return null;
}

function Painted({ testID, ...props }) {
  const clear = props.opacity === 0 || props.strokeColor === 'transparent';
  return !clear && <View testID={testID} {...props} />;
}

function Overlays({ children }) {
  const [mount] = useState(nativeChildren);
  const [roll, setRoll] = useState([]);
  const [leftBehind, setLeftBehind] = useState([]);
  const calling = useRef(false);

  function afterCommit() {
    calling.current = !calling.current;
    if (calling.current) return setRoll([]);
    const stuck = mount(roll);
    if (stuck.length !== leftBehind.length) setLeftBehind(stuck);
  }

  return (
    <>
      <Profiler id="overlays" onRender={afterCommit}>
        <RollCall value={roll}>{children}</RollCall>
      </Profiler>
      {leftBehind.map(({ props }, index) => (
        <Painted key={index} {...props} />
      ))}
    </>
  );
}

export default function MapView({ ref, onMapReady, children, ...props }) {
  useImperativeHandle(ref, () => camera);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the real map is ready once
  useEffect(() => void onMapReady?.(), []);
  return (
    <View testID="map" {...props}>
      <Overlays>{children}</Overlays>
    </View>
  );
}

const DEFAULT_PIN = { testUri: 'default-red-pin.png' };

const overlay = (testID) =>
  function Overlay(given) {
    const [lostIcon, loseIcon] = useState(null);
    const props = {
      testID,
      ...given,
      ...(given.icon && given.icon === lostIcon && { icon: DEFAULT_PIN }),
    };
    const child = useRef({ loseIcon });
    useLayoutEffect(() => void (child.current.props = props));
    return (
      <>
        <Answer child={child} />
        <Painted {...props} />
      </>
    );
  };

export const Marker = overlay('marker');
export const Polygon = overlay('polygon');
export const Polyline = overlay('polyline');
