import { create } from 'zustand';

export const LAYERS = ['crossings', 'alerts', 'zones', 'carParks'] as const;
export type Layer = (typeof LAYERS)[number];

export const useLayers = create<Record<Layer, boolean>>(() => ({
  crossings: true,
  alerts: true,
  zones: true,
  carParks: true,
}));

export const toggleLayer = (layer: Layer) =>
  useLayers.setState((shown) => ({ [layer]: !shown[layer] }));
