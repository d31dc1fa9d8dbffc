import { translated } from '../translated';

export const welcome = translated(
  {
    welcome: {
      title: 'Before you drive',
      lead: 'Countdowns, speed advice and red-light warnings for the light ahead.',
      mount: { title: 'Mount the device', body: 'Fix it where one glance is enough.' },
      handsOff: { title: 'Don’t touch it while moving', body: 'Set it up before you leave.' },
      law: {
        title: 'The road comes first',
        body: 'The advice never overrides real signals or the law.',
      },
      background: {
        title: 'Guide in the background',
        body: 'Optional. Keeps warning you with another app in front. Needs location at all times.',
      },
      usage:
        'The app sends counts of openings, green passes, stops and warnings by crossing, under a random id, with no time or position.',
      accept: 'Accept and allow location',
    },
  },
  {
    welcome: {
      title: 'Antes de conducir',
      lead: 'Cuenta atrás, velocidad aconsejada y aviso de rojo para el próximo semáforo.',
      mount: { title: 'Usa un soporte', body: 'Coloca el dispositivo donde baste un vistazo.' },
      handsOff: { title: 'No lo toques en marcha', body: 'Déjalo listo antes de salir.' },
      law: {
        title: 'La vía manda',
        body: 'Los consejos nunca prevalecen sobre las señales reales ni la ley.',
      },
      background: {
        title: 'Guía en segundo plano',
        body: 'Opcional. Te sigue avisando con otra app delante. Requiere la ubicación en todo momento.',
      },
      usage:
        'La app envía recuentos de aperturas, pasos en verde, paradas y avisos por cruce, con un identificador aleatorio y sin hora ni posición.',
      accept: 'Aceptar y permitir ubicación',
    },
  },
);
