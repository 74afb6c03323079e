import type { Translations } from '../../messageTypes';

export const exportMessages: Translations['export'] = {
  title: 'Exportar',
  keptCount: { one: '%{count} foto conservada', other: '%{count} fotos conservadas' },
  intro: 'Tus originales nunca se mueven ni se modifican.',
  formatLabel: 'Exportar como',
  formats: {
    album: {
      name: 'Álbum',
      description: 'En tu fototeca, listo para imprimir.',
      start: 'Guardar álbum',
      running: 'Guardando tu álbum',
      done: 'Tu álbum está listo',
    },
    zip: {
      name: 'ZIP de originales',
      description: 'Calidad completa, para enviar o guardar.',
      start: 'Crear ZIP',
      running: 'Creando tu ZIP',
      done: 'Tu ZIP está listo',
    },
    csv: {
      name: 'Hoja de cálculo CSV',
      description: 'Cada archivo con sus votos.',
      start: 'Crear CSV',
      running: 'Creando tu CSV',
      done: 'Tu CSV está listo',
    },
  },
  empty: {
    title: 'Aún no has conservado nada',
    message:
      'Conserva tus fotos favoritas y vuelve para guardarlas como álbum, ZIP u hoja de cálculo.',
    action: 'Revisar fotos',
  },
  access: {
    permission_denied: {
      title: 'Sin acceso a tus fotos',
      message: 'Permite el acceso a las fotos para exportarlas. El CSV funciona sin él.',
    },
    full_access_required: {
      title: 'Los álbumes necesitan acceso completo',
      message: 'Solo has permitido algunas fotos. Permítelas todas, o exporta un ZIP o un CSV.',
    },
    allow: 'Permitir acceso',
    openSettings: 'Abrir Ajustes',
  },
  outOfSpace: {
    title: 'No hay espacio suficiente',
    withSize: 'Esta exportación necesita %{size} libres. Libera espacio e inténtalo de nuevo.',
    withoutSize: 'Tu teléfono se quedó sin espacio. Libera un poco e inténtalo de nuevo.',
  },
  failure: {
    title: 'La exportación no terminó',
    message: 'Tus fotos están a salvo. Inténtalo de nuevo.',
  },
  progress: {
    checking: 'Obteniendo los originales',
    count: '%{processedCount} de %{totalCount}',
    remaining: 'Aprox. %{duration} más',
    stayOpen: 'Mantén Shortroll abierto hasta que termine.',
  },
  cancelled: 'Exportación cancelada',
  albumCancelled: 'Detenido. Guarda el álbum otra vez para añadir el resto.',
  leave: {
    title: '¿Detener la exportación?',
    message: 'No puede continuar si sales de esta pantalla.',
    confirm: 'Detener exportación',
    cancel: 'Seguir exportando',
  },
  result: {
    album: {
      one: 'Hay %{count} foto en «%{title}», en tu fototeca.',
      other: 'Hay %{count} fotos en «%{title}», en tu fototeca.',
    },
    alreadyInAlbum: {
      one: '%{count} foto ya estaba y no se añadió de nuevo.',
      other: '%{count} fotos ya estaban y no se añadieron de nuevo.',
    },
    zip: {
      one: '%{count} original con calidad completa.',
      other: '%{count} originales con calidad completa.',
    },
    csv: {
      one: '%{count} foto con sus votos y tu decisión.',
      other: '%{count} fotos con sus votos y tu decisión.',
    },
    parts:
      'Está dividido en partes de hasta 2 GB. Compártelas de una en una. Cada una se abre por separado.',
    share: 'Compartir o guardar',
    sharePart: 'Compartir parte %{partNumber} de %{partCount}',
    opened: 'Abierto para compartir',
    noneTitle: 'No se exportó nada',
    noneMessage: 'No se pudo incluir ninguna de las fotos conservadas.',
    back: 'Volver a Exportar',
  },
  omissions: {
    title: { one: '%{count} foto quedó fuera', other: '%{count} fotos quedaron fuera' },
    showMore: 'Mostrar más',
    missing: {
      title: 'Falta el original',
      advice: 'Ya no está en tu fototeca. Mira en Eliminado y exporta de nuevo.',
    },
    not_allowed: {
      title: 'Sin acceso',
      advice:
        'No está entre las fotos permitidas, o se eliminó. Permite el acceso completo y exporta de nuevo.',
    },
    in_cloud: { title: 'Aún en iCloud', advice: 'Conéctate a internet y exporta de nuevo.' },
    unreadable: {
      title: 'No se pudo copiar',
      advice: 'Exporta de nuevo. Si vuelve a pasar, el archivo puede estar dañado.',
    },
    too_large: { title: 'Más de 2 GB', advice: 'Compártela directamente desde tu fototeca.' },
  },
};
