import type { Translations } from '../../messageTypes';

export const libraryMessages: Translations['library'] = {
  recents: 'Recientes',
  albums: 'Álbumes',
  noAlbums: 'No tienes más álbumes en este teléfono.',
  limitedAlbums: 'Para ver todos tus álbumes, permite el acceso completo a las fotos en Ajustes.',
  dates: 'Fechas',
  searchPhotos: 'Buscar en Fotos',
  selectAll: 'Todas',
  clearSelection: 'Ninguna',
  selectionCleared: 'Selección anulada',
  selectDay: 'Elegir día',
  deselectDay: 'Desmarcar',
  undated: 'Sin fecha',
  partialPhotoCount: '%{photoCount}+ fotos',
  alreadyAdded: 'Añadida',
  pageFailed: 'No se pudieron cargar más fotos.',
  unidentifiedPhotos: {
    one: 'No se pudo añadir %{count} foto. Permite que Shortroll acceda a ella y vuelve a intentarlo.',
    other:
      'No se pudieron añadir %{count} fotos. Permite que Shortroll acceda a ellas y vuelve a intentarlo.',
  },
  limit: {
    title: 'Límite alcanzado',
    message: 'Un proyecto admite hasta %{limit} fotos. Desmarca algunas para hacer sitio a otras.',
  },
  permission: {
    requestTitle: 'Elige entre tus fotos',
    requestMessage:
      'Shortroll necesita acceso para mostrar tu fototeca. Nunca cambia, elimina ni sube tus originales.',
    request: 'Continuar',
    deniedTitle: 'Sin acceso a las fotos',
    deniedMessage:
      'Shortroll necesita ver tus fotos para crear una selección. Permite el acceso en Ajustes y vuelve aquí.',
    openSettings: 'Abrir Ajustes',
    limitedMessage: 'Solo se muestran las fotos que permitiste.',
    manageSelection: 'Permitir más fotos',
  },
  empty: {
    libraryTitle: 'No hay fotos en este teléfono',
    libraryMessage: 'Haz o guarda algunas fotos y aparecerán aquí.',
    limitedTitle: 'Aún no hay fotos permitidas',
    limitedMessage: 'Elige qué fotos puede ver Shortroll y aparecerán aquí.',
    filterTitle: 'Aquí no hay fotos',
    filterMessage: 'Prueba con otro álbum u otras fechas.',
    clearFilter: 'Ver todas las fotos',
  },
  calendar: {
    instruction: 'Toca el primer día y luego el último.',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    previousYear: 'Año anterior',
    nextYear: 'Año siguiente',
    apply: 'Ver fotos',
    presets: {
      anyDate: 'Cualquier fecha',
      today: 'Hoy',
      yesterday: 'Ayer',
      lastWeekend: 'Fin de semana pasado',
      last7Days: 'Últimos 7 días',
      last30Days: 'Últimos 30 días',
    },
  },
  discard: {
    title: '¿Descartar la selección?',
    message: 'Lo que elegiste aquí no se guardará. Tus fotos siguen en tu fototeca.',
    confirm: 'Descartar',
    cancel: 'Seguir eligiendo',
  },
};
