import { translated } from '../translated';

export const car = translated(
  {
    seePhone: 'Park, then open the app on your phone',
    paused: 'Guidance paused',
    dismiss: 'OK',
  },
  {
    seePhone: 'Aparca y abre la app en el móvil',
    paused: 'Guiado en pausa',
    dismiss: 'Vale',
  },
);
