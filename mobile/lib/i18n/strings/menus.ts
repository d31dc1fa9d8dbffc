import { translated } from '../translated';

export const menus = translated(
  {
    more: { yours: 'On this device', app: 'App' },
    settings: {
      groups: {
        sound: 'Sound',
        driving: 'Driving',
        alerts: 'Alerts to show on the road',
        data: 'Your data',
      },
      tone: 'Tone',
      voice: 'Voice',
      spokenAdvice: 'Spoken advice',
      vehicle: 'Vehicle',
      units: 'Units',
      keepAwake: 'Keep screen awake',
      backgroundGuidance: 'Background guidance',
      logTrips: 'Trip logging',
      about: {
        tone: 'Sounds with a red-light warning',
        voice: 'Reads serious alerts aloud',
        spokenAdvice: 'Says when to slow down or stop for a light',
        vehicle: 'Vans and buses are warned sooner. Taxis and buses see their own signals.',
        keepAwake: 'While the app is open',
        backgroundGuidance: 'Keeps warning you behind other apps',
        logTrips: 'Counts only, never your route',
      },
      spokenWhen: { off: 'Off', offScreen: 'Off screen', always: 'Always' },
      vehicles: { car: 'Car', taxi: 'Taxi', van: 'Van', bus: 'Bus' },
      backgroundRefused:
        'It needs precise location, allowed all the time. Without that, advice stops when you leave the app.',
      openSettings: 'Open settings',
      clear: 'Clear data',
      clearTitle: 'Clear all data?',
      clearBody:
        'Saved places, trips and settings are deleted, and this device gets a new random id. This cannot be undone.',
      clearFailedTitle: 'The data was not cleared',
      clearFailed: 'Close any other copy of the app, then open it and try again.',
    },
  },
  {
    more: { yours: 'En este dispositivo', app: 'Aplicación' },
    settings: {
      groups: {
        sound: 'Sonido',
        driving: 'Conducción',
        alerts: 'Avisos en ruta',
        data: 'Tus datos',
      },
      tone: 'Tono',
      voice: 'Voz',
      spokenAdvice: 'Consejos por voz',
      vehicle: 'Vehículo',
      units: 'Unidades',
      keepAwake: 'Pantalla encendida',
      backgroundGuidance: 'Guía en segundo plano',
      logTrips: 'Registrar trayectos',
      about: {
        tone: 'Suena con el aviso de semáforo en rojo',
        voice: 'Lee en voz alta los avisos graves',
        spokenAdvice: 'Dice cuándo reducir o parar ante un semáforo',
        vehicle:
          'Furgonetas y autobuses reciben antes el aviso. Taxis y autobuses ven sus semáforos.',
        keepAwake: 'Mientras la aplicación está abierta',
        backgroundGuidance: 'Sigue avisando mientras usas otras aplicaciones',
        logTrips: 'Solo los totales, nunca tu ruta',
      },
      spokenWhen: { off: 'Nunca', offScreen: 'En segundo plano', always: 'Siempre' },
      vehicles: { car: 'Coche', taxi: 'Taxi', van: 'Furgoneta', bus: 'Autobús' },
      backgroundRefused:
        'Necesita la ubicación precisa, permitida siempre. Sin ella, los consejos se detienen al salir de la aplicación.',
      openSettings: 'Abrir ajustes',
      clear: 'Borrar datos',
      clearTitle: '¿Borrar todos los datos?',
      clearBody:
        'Se eliminarán los lugares guardados, los trayectos y los ajustes, y el dispositivo tendrá un nuevo identificador aleatorio. No se puede deshacer.',
      clearFailedTitle: 'No se han borrado los datos',
      clearFailed:
        'Cierra cualquier otra copia de la aplicación, vuelve a abrirla e inténtalo de nuevo.',
    },
  },
);
