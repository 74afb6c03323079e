import type { Translations } from '../../messageTypes';

export const reviewMessages: Translations['review'] = {
  decision: { keep: 'Conservada', skip: 'Omitida', undecided: 'Sin decidir' },
  photoLabel: 'Foto %{position}, %{decision}',
  tally: '%{keepCount} conservar, %{skipCount} omitir',
  asset: {
    missing: {
      title: 'Falta el original',
      message: 'Ya no está en tu fototeca. Sus votos y notas siguen aquí.',
    },
    inCloud: {
      title: 'Aún en iCloud',
      message: 'Conéctate a internet para descargar esta foto.',
    },
    unreadable: {
      title: 'No se puede abrir esta foto',
      message: 'El archivo puede estar dañado o tener un formato que este teléfono no admite.',
    },
    noAccess: {
      title: 'Sin acceso a tus fotos',
      message: 'No se ha perdido nada. Permite el acceso para volver a verlas.',
    },
    notAllowed: {
      title: 'Sin acceso a esta foto',
      message: 'No está entre las fotos que permitiste, o se eliminó.',
    },
    downloading: 'Descargando de iCloud…',
    allowAccess: 'Permitir acceso',
    choosePhotos: 'Permitir más fotos',
  },
  pager: {
    label: 'Foto %{position} de %{total}, %{decision}',
    showPhoto: 'Mostrar la foto %{position}',
    nextPhoto: 'Foto siguiente',
    previousPhoto: 'Foto anterior',
    enterFullScreen: 'Ver en pantalla completa',
    exitFullScreen: 'Salir de pantalla completa',
  },
  tutorial: {
    keep: 'A la derecha\npara conservar',
    skip: 'A la izquierda\npara omitir',
    message:
      'Desliza para decidir; omitir no borra nada.\nPellizca para ampliar o toca para verla sola.',
    dismiss: 'Entendido',
  },
  position: '%{position} de %{total}',
  keptCount: { one: '%{count} conservada', other: '%{count} conservadas' },
  keptOfTarget: '%{keptCount} de %{targetCount} conservadas',
  openGrid: 'Ver cuadrícula',
  saveFailed: 'El cambio no se guardó. Revisa el espacio del teléfono e inténtalo de nuevo.',
  notFound: {
    title: 'No se encontró el proyecto',
    message: 'Puede que se haya eliminado de este teléfono.',
    action: 'Volver a Proyectos',
  },
  chips: {
    blurry: 'Borrosa',
    faces: { one: '%{count} cara', other: '%{count} caras' },
    similar: { one: '%{count} similar', other: '%{count} similares' },
    notes: { one: '%{count} nota', other: '%{count} notas' },
  },
  toolbar: {
    aiReview: 'Análisis IA',
    share: 'Compartir',
    results: 'Resultados',
    notes: 'Notas',
    export: 'Exportar',
  },
  filterLabel: 'Filtrar fotos',
  filters: {
    all: 'Todas',
    undecided: 'Sin decidir',
    kept: 'Conservadas',
    skipped: 'Omitidas',
    blurry: 'Borrosas',
    similar: 'Similares',
    hasNotes: 'Con notas',
  },
  empty: {
    all: { title: 'Aún no hay fotos', message: 'Añade fotos de tu fototeca para empezar.' },
    undecided: {
      title: 'No queda nada por decidir',
      message: 'Todas las fotos están conservadas u omitidas.',
    },
    kept: {
      title: 'Aún no has conservado nada',
      message: 'Desliza a la derecha las fotos que te encanten.',
    },
    skipped: {
      title: 'Aún no has omitido nada',
      message: 'Desliza a la izquierda para dejar fuera una foto. Seguirá en tu fototeca.',
    },
    blurry: {
      title: 'Ninguna marcada como borrosa',
      message: 'El análisis con IA marca las fotos movidas o desenfocadas.',
    },
    similar: {
      title: 'No hay fotos similares',
      message: 'El análisis con IA agrupa ráfagas y repeticiones para que elijas la mejor.',
    },
    hasNotes: {
      title: 'Aún no hay notas',
      message: 'Las personas que invites pueden dejar notas en cualquier foto.',
    },
  },
  actions: {
    addPhotos: 'Añadir fotos',
    showAll: 'Ver todas las fotos',
    runAiReview: 'Analizar con IA',
    invitePeople: 'Invitar a votar',
    seeResults: 'Ver resultados',
    reviewUndecided: { one: 'Ver %{count} sin decidir', other: 'Ver %{count} sin decidir' },
  },
  summary: {
    completeTitle: 'Todo decidido',
    endTitle: 'Esa era la última',
    overTarget: {
      one: 'Es %{count} más que tu objetivo de %{targetCount}.',
      other: 'Son %{count} más que tu objetivo de %{targetCount}.',
    },
    underTarget: { one: 'Cabe %{count} foto más.', other: 'Caben %{count} fotos más.' },
    onTarget: 'Justo tu objetivo.',
  },
  grid: {
    select: 'Seleccionar',
    selectedCount: { one: '%{count} seleccionada', other: '%{count} seleccionadas' },
    selectAll: 'Todas',
    deselectAll: 'Ninguna',
    selectScene: 'Elegir escena',
    deselectScene: 'Desmarcar',
    undated: 'Sin fecha',
    clear: 'Quitar decisiones',
    applied: {
      keep: { one: '%{count} foto conservada', other: '%{count} fotos conservadas' },
      skip: { one: '%{count} foto omitida', other: '%{count} fotos omitidas' },
      undecided: { one: '%{count} decisión quitada', other: '%{count} decisiones quitadas' },
    },
  },
};
