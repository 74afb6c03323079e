import type { Translations } from '../../messageTypes';

export const historyMessages: Translations['history'] = {
  chooseProject: 'Elige un proyecto',
  filterLabel: 'Mostrar',
  filters: {
    all: 'Todo',
    decision: 'Decisiones',
    vote: 'Votos',
    ai_run: 'Análisis con IA',
    export: 'Exportaciones',
  },
  empty: {
    noProjects: {
      title: 'Aún no hay historial',
      message: 'Crea un proyecto y aquí verás cada decisión, voto, análisis con IA y exportación.',
    },
    all: {
      title: 'Aún no ha pasado nada',
      message: 'Conserva u omite una foto y la historia de este proyecto empezará aquí.',
      action: 'Revisar fotos',
    },
    decision: {
      title: 'Aún no hay decisiones',
      message: 'Aquí aparecerán las fotos que conserves y omitas.',
      action: 'Revisar fotos',
    },
    vote: {
      title: 'Aún no hay votos',
      message: 'Invita a otras personas y verás quién votó qué y cuándo.',
      action: 'Invitar a personas',
    },
    ai_run: {
      title: 'Aún no hay análisis con IA',
      message: 'Haz uno para encontrar fotos borrosas y tomas similares.',
      action: 'Abrir análisis con IA',
    },
    export: {
      title: 'Aún no hay exportaciones',
      message: 'Aquí aparecerá cada álbum, ZIP y CSV que crees.',
      action: 'Abrir Exportar',
    },
  },
  decision: {
    keptAndSkipped: 'Conservaste %{keep}, omitiste %{skip}',
    title: {
      keep: { one: 'Conservaste %{count} foto', other: 'Conservaste %{count} fotos' },
      skip: { one: 'Omitiste %{count} foto', other: 'Omitiste %{count} fotos' },
      undone: { one: 'Deshiciste %{count} decisión', other: 'Deshiciste %{count} decisiones' },
      withdrawn: { one: 'Quitaste %{count} decisión', other: 'Quitaste %{count} decisiones' },
    },
    counts: { undone: 'Deshiciste %{photoCount}', withdrawn: 'Quitaste %{photoCount}' },
    outcomes: {
      keep: 'Conservada',
      skip: 'Omitida',
      undone: 'Decisión deshecha',
      withdrawn: 'Decisión quitada',
    },
    none: 'Sin decidir',
  },
  vote: {
    title: { one: '%{name} votó %{count} foto', other: '%{name} votó %{count} fotos' },
    withdrawnTitle: { one: '%{name} retiró %{count} voto', other: '%{name} retiró %{count} votos' },
    round: 'Ronda %{roundNumber}',
    withdrawnCount: 'Retiró %{photoCount}',
    outcomes: {
      keep: 'Votó conservar',
      skip: 'Votó omitir',
      undone: 'Voto deshecho',
      withdrawn: 'Voto retirado',
    },
    none: 'Sin voto',
  },
  aiRun: {
    device: 'Análisis con IA en el teléfono',
    cloud: 'Análisis con IA en la nube',
    blurryCount: { one: '%{count} borrosa', other: '%{count} borrosas' },
    groupCount: { one: '%{count} grupo similar', other: '%{count} grupos similares' },
  },
  export: {
    album: 'Guardaste un álbum',
    zip: 'Exportaste un ZIP',
    csv: 'Exportaste un CSV',
    omittedCount: '%{photoCount} sin incluir',
  },
  run: {
    changed: 'Cambió',
    now: 'Ahora',
    notFoundTitle: 'Esta entrada no existe',
    notFoundMessage: 'En el Historial encontrarás todo lo que pasó.',
    openHistory: 'Abrir Historial',
  },
};
