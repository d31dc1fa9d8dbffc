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
    sensor: {
      inUse: 'Motion sensor in use',
      notInUse: 'Motion sensor not in use',
      about: {
        inUse: 'It feels you brake, which avoids needless warnings.',
        calibrating:
          'It is learning how the device is mounted. Keep it in its holder, and drive as usual.',
        moved: 'The device was picked up or is loose. Fix it firmly in its holder.',
        noReadings:
          'This device gives no readings, so braking is seen later, by GPS. If it has a sensor, allow motion access in its settings.',
        noLocation: 'It works together with your position. Allow precise location first.',
        prompt: 'The browser needs your permission. Tap here to allow it.',
        denied:
          'Motion access was refused. Allow it in the site’s settings. Safari asks again once it has been closed.',
      },
    },
    report: {
      title: 'Report a wrong light',
      detail: 'A file with your positions in the last 3 minutes of driving',
      body: 'The file holds your positions, speeds and motion readings in the last 3 minutes of driving, with the time and what the lights reported. It has no device id, and goes only where you send it. Say which light was wrong when you do.',
      share: 'Share the file',
      download: 'Download the file',
      moving: 'Stop somewhere safe first.',
      empty:
        'There is no drive to report. The last 3 minutes of driving are kept only until the app is closed.',
      failed: 'The file could not be shared. Check that the device has free space, and try again.',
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
    sensor: {
      inUse: 'Sensor de movimiento activo',
      notInUse: 'Sensor de movimiento inactivo',
      about: {
        inUse: 'Nota cuándo frenas y así evita avisos innecesarios.',
        calibrating:
          'Está aprendiendo cómo va colocado el dispositivo. Déjalo en su soporte y conduce con normalidad.',
        moved: 'El dispositivo se ha movido o está suelto. Fíjalo bien en su soporte.',
        noReadings:
          'Este dispositivo no da lecturas, así que la frenada se detecta más tarde, por GPS. Si tiene sensor, permite el acceso al movimiento en sus ajustes.',
        noLocation: 'Funciona junto con tu posición. Permite antes la ubicación precisa.',
        prompt: 'El navegador necesita tu permiso. Toca aquí para darlo.',
        denied:
          'Se denegó el acceso al movimiento. Permítelo en los ajustes del sitio. Safari vuelve a preguntar después de cerrarlo.',
      },
    },
    report: {
      title: 'Informar de un semáforo erróneo',
      detail: 'Un archivo con tus posiciones en los últimos 3 minutos de conducción',
      body: 'El archivo contiene tus posiciones, velocidades y lecturas de movimiento de los últimos 3 minutos de conducción, con la hora y lo que comunicaron los semáforos. No lleva identificador del dispositivo y solo va a donde tú lo envíes. Al enviarlo, indica qué semáforo falló.',
      share: 'Compartir el archivo',
      download: 'Descargar el archivo',
      moving: 'Detente antes en un lugar seguro.',
      empty:
        'No hay ningún recorrido del que informar. Los últimos 3 minutos de conducción solo se guardan hasta que se cierra la app.',
      failed:
        'No se pudo compartir el archivo. Comprueba que queda espacio en el dispositivo e inténtalo de nuevo.',
    },
    demoAlert: { street: 'Demo', description: 'Un aviso de ejemplo para la demostración.' },
  },
);
