import { translated } from '../translated';

export const pages = translated(
  {
    freshness: {
      loading: 'Loading',
      fresh: 'Live',
      stale: 'Stale',
      failed: 'Unavailable',
      off: 'Off',
      demo: 'Demo',
    },
  },
  {
    freshness: {
      loading: 'Cargando',
      fresh: 'En directo',
      stale: 'Sin actualizar',
      failed: 'No disponible',
      off: 'Sin servicio',
      demo: 'Demo',
    },
  },
);
