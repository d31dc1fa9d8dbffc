import { translated } from '../translated';

export const map = translated(
  {
    mute: 'Mute',
    unmute: 'Unmute',
    tapForSound: 'Tap for sound',
    recentre: 'Recentre the map',
    outside: {
      title: 'You are outside the city',
      body: 'The map and the guidance cover only the city.',
    },
    hideCard: 'Hide the card',
    removePin: 'Remove the pin',
    stopToRead: 'Info opens when you have stopped',
    startDemo: 'Start demo drive',
    demoDrive: 'Demo drive',
    endDemo: 'End demo',
    stopBackground: 'Stop background guidance',
    map: 'City map',
    noMap: 'This browser cannot draw the map. Guidance still works.',
    layers: { crossings: 'Lights', alerts: 'Alerts', zones: 'Zones', carParks: 'Car parks' },
    location: {
      allow: 'Allow location',
      openSettings: 'Open settings',
      inBrowser: 'In a browser, allow it from the address bar first.',
      undetermined: { title: 'Browse-only mode', body: 'Guidance needs your location.' },
      denied: {
        title: 'Browse-only mode',
        body: 'Location is not allowed, so there is no guidance.',
      },
      withdrawn: {
        title: 'Guidance has stopped',
        body: 'Permission to use your location was withdrawn.',
      },
      approximate: {
        title: 'Location is only approximate',
        body: 'Turn on precise location to get guidance.',
      },
      servicesOff: {
        title: 'Location is switched off',
        body: 'Switch it on for this device to get guidance.',
      },
    },
  },
  {
    mute: 'Silenciar',
    unmute: 'Activar el sonido',
    tapForSound: 'Toca para oír',
    recentre: 'Centrar el mapa',
    outside: {
      title: 'Estás fuera de la ciudad',
      body: 'El mapa y la guía solo cubren la ciudad.',
    },
    hideCard: 'Ocultar la tarjeta',
    removePin: 'Quitar el marcador',
    stopToRead: 'Detente para consultar el tráfico',
    startDemo: 'Iniciar ruta de demo',
    demoDrive: 'Ruta de demo',
    endDemo: 'Terminar',
    stopBackground: 'Parar la guía en segundo plano',
    map: 'Mapa de la ciudad',
    noMap: 'Este navegador no puede dibujar el mapa. La guía sigue funcionando.',
    layers: { crossings: 'Semáforos', alerts: 'Avisos', zones: 'Zonas', carParks: 'Parkings' },
    location: {
      allow: 'Permitir la ubicación',
      openSettings: 'Abrir ajustes',
      inBrowser: 'En un navegador, permítela antes desde la barra de direcciones.',
      undetermined: { title: 'Modo solo consulta', body: 'Para guiarte hace falta tu ubicación.' },
      denied: { title: 'Modo solo consulta', body: 'Sin permiso de ubicación no hay guía.' },
      withdrawn: {
        title: 'La guía se ha detenido',
        body: 'Se ha retirado el permiso de ubicación.',
      },
      approximate: {
        title: 'La ubicación es solo aproximada',
        body: 'Activa la ubicación precisa para recibir la guía.',
      },
      servicesOff: {
        title: 'La ubicación está desactivada',
        body: 'Actívala en el dispositivo para recibir la guía.',
      },
    },
  },
);
