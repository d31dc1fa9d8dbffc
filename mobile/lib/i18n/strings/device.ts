import { translated } from '../translated';

export const device = translated(
  {
    channel: 'Driving warnings',
    service: { title: 'Guidance is on', body: 'Open the app to stop it.' },
    guidanceOff: {
      title: 'Guidance is off',
      parked: 'You have been parked for two hours. Open the app to start it again.',
      location: 'Your position is no longer available. Open the app to see why.',
      closed: 'The app was closed. Open it to start guidance again.',
    },
    demoAlert: { street: 'Demo', description: 'A scripted alert for the demo drive.' },
  },
  {
    channel: 'Avisos de conducción',
    service: { title: 'Guiado activo', body: 'Abre la app para detenerlo.' },
    guidanceOff: {
      title: 'Guiado desactivado',
      parked: 'Llevas dos horas sin moverte. Abre la app para reanudarlo.',
      location: 'Tu posición ya no está disponible. Abre la app para ver el motivo.',
      closed: 'La app se cerró. Ábrela para reanudar el guiado.',
    },
    demoAlert: { street: 'Demo', description: 'Un aviso de ejemplo para la demostración.' },
  },
);
