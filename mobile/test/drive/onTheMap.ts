import { screen } from '@testing-library/react-native';
import { distanceM } from '@tla/core';
import { Platform } from 'react-native';

export const markers = () => screen.queryAllByTestId('marker');

export const placeOf = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** The names of the images drawn at a place. */
export const imagesAt = (place) =>
  markers()
    .filter(({ props }) => distanceM(placeOf(props.coordinate), place) < 1)
    .map(({ props }) => (Platform.OS === 'ios' ? props.icon : props.image).testUri)
    .map((uri) => /([\w-]+)\.png$/.exec(uri)?.[1]);

export const roadArrowColours = () =>
  screen.queryAllByTestId('polyline').map(({ props }) => props.strokeColor);
