// Draws the map and its overlays as plain views, so that tests can find and press markers.
const { createElement, useEffect, useImperativeHandle } = require('react');
const { View } = require('react-native');

const camera = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
};

function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => camera);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the real map is ready once
  useEffect(() => void onMapReady?.(), []);
  return createElement(View, { testID: 'map', ...props });
}

const overlay = (testID) =>
  function Overlay({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw() {}, setCoordinates() {} }));
    return createElement(View, { testID, ...props });
  };

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: overlay('marker'),
  Polygon: overlay('polygon'),
  Polyline: overlay('polyline'),
  PROVIDER_GOOGLE: 'google',
  camera,
};
